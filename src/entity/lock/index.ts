export { AppLockContext, useAppLock, useLockState } from './model/lockContext';
export { type AppLock, startAppLock } from './model/startAppLock';
