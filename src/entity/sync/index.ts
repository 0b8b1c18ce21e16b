export type { SyncWorker } from './model/createSyncWorker';
export { startSync } from './model/startSync';
export { SyncContext, useIsOffline, useSyncStatus, useSyncWorker } from './model/syncContext';
