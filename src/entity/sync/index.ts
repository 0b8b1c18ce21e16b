export { isFaultCode } from './lib/classifySendError';
export type { SyncWorker } from './model/createSyncWorker';
export { startPhotoUploads } from './model/startPhotoUploads';
export { startSync } from './model/startSync';
export {
  SyncContext,
  useIsOffline,
  useIsSyncStalled,
  useSyncStatus,
  useSyncWorker,
} from './model/syncContext';
export {
  type DisplayedTransactionResult,
  useDisplayedTransaction,
} from './model/useDisplayedTransaction';
