import { createPhotoCycle, type PhotoCycleOptions } from './createPhotoCycle';
import { createSyncWorker, type SyncWorker } from './createSyncWorker';

/** Photos have their own worker, so that a slow or failing upload never delays a transaction. */
export function startPhotoUploads(
  options: PhotoCycleOptions & { syncWorker: SyncWorker }
): SyncWorker {
  const { device, outbox, photoQueue, syncWorker } = options;
  const worker = createSyncWorker(createPhotoCycle(options), device.crashReports);
  const requestUpload = (): void => void worker.requestSync();

  /** When the owner records a colleague's item under their own name, its photos follow it. */
  function adoptRecordedPhotos(): void {
    const { items } = outbox.store.getState();
    for (const photo of photoQueue.store.getState().colleaguePhotos) {
      if (items.some(({ id }) => id === photo.clientId)) {
        photoQueue.adoptPhoto(photo.id).catch(device.crashReports.reportError);
      }
    }
  }

  const subscriptions = [
    photoQueue.store.subscribe(requestUpload),
    outbox.store.subscribe(() => {
      adoptRecordedPhotos();
      requestUpload();
    }),
    // A sync cycle follows each reconnect, return to the foreground and server event.
    syncWorker.store.subscribe(({ lastSyncedAt }, previous) => {
      if (lastSyncedAt !== previous.lastSyncedAt) requestUpload();
    }),
  ];
  adoptRecordedPhotos();

  return {
    ...worker,
    stopWorker() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      worker.stopWorker();
    },
  };
}
