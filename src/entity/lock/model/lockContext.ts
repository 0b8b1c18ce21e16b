import { useStore } from 'zustand';
import { createRequiredContext } from '~/shared/lib';
import type { AppLock, LockState } from './startAppLock';

export const [AppLockContext, useAppLock] = createRequiredContext<AppLock>('AppLockContext');

export function useLockState(): LockState {
  return useStore(useAppLock().store);
}
