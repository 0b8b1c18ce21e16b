import { useStore } from 'zustand';
import { createRequiredContext } from '~/shared/lib';
import type { SyncStatus, SyncWorker } from './createSyncWorker';

export const [SyncContext, useSyncWorker] = createRequiredContext<SyncWorker>('SyncContext');

export function useSyncStatus<Selection>(selector: (status: SyncStatus) => Selection): Selection {
  return useStore(useSyncWorker().store, selector);
}

export function useIsOffline(): boolean {
  return useSyncStatus((status) => status.isOffline);
}

/** True while the phone is offline or its last sync cycle has failed. */
export function useIsSyncStalled(): boolean {
  return useSyncStatus((status) => status.isOffline || status.error !== null);
}
