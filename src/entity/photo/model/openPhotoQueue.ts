import { createStore, type StoreApi } from 'zustand';
import { type ApiSchemas, isConnectionError } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { createMutex } from '~/shared/lib';
import { createPhotoStorage, type QueuedPhoto } from './photoStorage';

export interface PhotoQueueState {
  /** The signed-in member's unsent and failed photos, in upload order. */
  photos: QueuedPhoto[];
  /** Photos that other members left on this phone. They are never sent. Empty unless the owner. */
  colleaguePhotos: QueuedPhoto[];
  /** Photos taken for a form that Android destroyed. The next form offers them. */
  recoveredUris: string[];
}

/** Each operation persists its change before the store shows it. */
export interface PhotoQueue {
  store: StoreApi<PhotoQueueState>;
  /**
   * Copies all the files at `uris` into the queue, or none and rejects with the error code
   * "storage". `clientId` must be in the outbox or on the server: other photos are removed.
   */
  enqueuePhotos(clientId: string, uris: readonly string[]): Promise<void>;
  /**
   * Like `enqueuePhotos`, for the `clientId` that `recordTransaction` creates. The photos are stored
   * first, so that a crash cannot leave the transaction without them. A rejection removes them,
   * unless the server may have saved the transaction: a repeat or the next launch then queues them.
   */
  recordWithPhotos<Result>(
    clientId: string,
    uris: readonly string[],
    recordTransaction: () => Promise<Result>
  ): Promise<Result>;
  markPhotoFailed(id: string, failure: NonNullable<QueuedPhoto['failure']>): Promise<void>;
  retryPhoto(id: string): Promise<void>;
  /** Makes a colleague's photo the signed-in member's. */
  adoptPhoto(id: string): Promise<void>;
  removePhoto(id: string): Promise<void>;
}

export async function openPhotoQueue(
  device: DeviceAdapters,
  member: Pick<ApiSchemas['StaffMember'], 'id' | 'businessId' | 'role'>
): Promise<PhotoQueue> {
  const storage = createPhotoStorage(device, member.businessId);
  const store = createStore<PhotoQueueState>(() => ({
    photos: [],
    colleaguePhotos: [],
    recoveredUris: [],
  }));
  const runExclusive = createMutex();
  const unconfirmedPhotosByClientId = new Map<string, QueuedPhoto[]>();
  let storedPhotos = await storage.readPhotos();
  let lastQueueIndex = storedPhotos.at(-1)?.queueIndex ?? 0;

  function publishPhotos(photos: QueuedPhoto[]): void {
    storedPhotos = photos;
    store.setState({
      photos: photos.filter(({ authorId }) => authorId === member.id),
      colleaguePhotos: photos.filter(
        ({ authorId }) => authorId !== member.id && member.role === 'owner'
      ),
    });
  }

  async function createPhoto(clientId: string, uri: string): Promise<QueuedPhoto> {
    lastQueueIndex += 1;
    const photo = {
      id: device.createUuid(),
      clientId,
      authorId: member.id,
      queueIndex: lastQueueIndex,
      failure: null,
    };
    await storage.createPhoto(photo, uri);
    return photo;
  }

  async function removeStoredPhotos(photos: QueuedPhoto[]): Promise<void> {
    for (const { id } of photos)
      await storage.removePhoto(id).catch(device.crashReports.reportError);
  }

  async function createPhotos(clientId: string, uris: readonly string[]): Promise<QueuedPhoto[]> {
    const photos: QueuedPhoto[] = [];
    try {
      for (const uri of uris) photos.push(await createPhoto(clientId, uri));
      return photos;
    } catch (error) {
      await removeStoredPhotos(photos);
      throw error;
    }
  }

  const recordWithPhotos: PhotoQueue['recordWithPhotos'] = async (
    clientId,
    uris,
    recordTransaction
  ) => {
    const newPhotos =
      unconfirmedPhotosByClientId.get(clientId) ?? (await createPhotos(clientId, uris));
    try {
      const result = await recordTransaction();
      unconfirmedPhotosByClientId.delete(clientId);
      // Published last, because the upload worker removes a photo whose `clientId` it cannot find.
      publishPhotos([...storedPhotos, ...newPhotos]);
      return result;
    } catch (error) {
      if (isConnectionError(error)) unconfirmedPhotosByClientId.set(clientId, newPhotos);
      if (!unconfirmedPhotosByClientId.has(clientId)) await removeStoredPhotos(newPhotos);
      throw error;
    }
  };

  function updatePhoto(id: string, changes: Partial<QueuedPhoto>): Promise<void> {
    return runExclusive(async () => {
      const photo = storedPhotos.find((other) => other.id === id);
      if (!photo) return;
      const updatedPhoto = { ...photo, ...changes };
      await storage.updatePhoto(updatedPhoto);
      publishPhotos(storedPhotos.map((other) => (other === photo ? updatedPhoto : other)));
    });
  }

  publishPhotos(storedPhotos);
  return {
    store,
    enqueuePhotos: (clientId, uris) => recordWithPhotos(clientId, uris, async () => undefined),
    recordWithPhotos,
    markPhotoFailed: (id, { code, message }) => updatePhoto(id, { failure: { code, message } }),
    retryPhoto: (id) => updatePhoto(id, { failure: null }),
    adoptPhoto: (id) => updatePhoto(id, { authorId: member.id }),
    removePhoto: (id) =>
      runExclusive(async () => {
        await storage.removePhoto(id);
        publishPhotos(storedPhotos.filter((photo) => photo.id !== id));
      }),
  };
}
