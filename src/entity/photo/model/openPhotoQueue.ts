import { createStore, type StoreApi } from 'zustand';
import type { ApiSchemas } from '~/shared/api';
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
   * Copies the files at `uris` into the queue, or rejects with the error code "storage". Call it
   * once `clientId` is in the outbox or on the server: photos of an unknown one are removed.
   */
  enqueuePhotos(clientId: string, uris: readonly string[]): Promise<void>;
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
  let storedPhotos: QueuedPhoto[] = [];

  function publishPhotos(photos: QueuedPhoto[]): void {
    storedPhotos = photos;
    store.setState({
      photos: photos.filter(({ authorId }) => authorId === member.id),
      colleaguePhotos: photos.filter(
        ({ authorId }) => authorId !== member.id && member.role === 'owner'
      ),
    });
  }

  async function appendPhoto(clientId: string, uri: string): Promise<void> {
    const photo = {
      id: device.createUuid(),
      clientId,
      authorId: member.id,
      queueIndex: (storedPhotos.at(-1)?.queueIndex ?? 0) + 1,
      failure: null,
    };
    await storage.createPhoto(photo, uri);
    publishPhotos([...storedPhotos, photo]);
  }

  function updatePhoto(id: string, changes: Partial<QueuedPhoto>): Promise<void> {
    return runExclusive(async () => {
      const photo = storedPhotos.find((other) => other.id === id);
      if (!photo) return;
      const updatedPhoto = { ...photo, ...changes };
      await storage.updatePhoto(updatedPhoto);
      publishPhotos(storedPhotos.map((other) => (other === photo ? updatedPhoto : other)));
    });
  }

  publishPhotos(await storage.readPhotos());
  return {
    store,
    enqueuePhotos: (clientId, uris) =>
      runExclusive(async () => {
        for (const uri of uris) await appendPhoto(clientId, uri);
      }),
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
