export { AppLockGate } from './ui/AppLockGate';
export { AppLockRow } from './ui/AppLockRow';
