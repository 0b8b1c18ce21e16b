import { z } from 'zod';
import { ApiError } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { parseJson } from '~/shared/lib';

// Every later release must read this format. To change it, add a version and migrate on read.
const FORMAT_VERSION = 1;

const photoSchema = z.object({
  /** The idempotency key of the upload, and the photo's id on the server. */
  id: z.string(),
  /** The transaction's `clientId`, which exists before its id does. */
  clientId: z.string(),
  authorId: z.string(),
  queueIndex: z.int(),
  /** Null while the upload is still being tried. */
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
});

const recordSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), photo: photoSchema });

export type QueuedPhoto = z.infer<typeof photoSchema>;

interface PhotoStorage {
  /** Reads every member's photos in upload order. An unreadable record is reported and kept. */
  readPhotos(): Promise<QueuedPhoto[]>;
  createPhoto(photo: QueuedPhoto, sourceUri: string): Promise<void>;
  updatePhoto(photo: QueuedPhoto): Promise<void>;
  removePhoto(id: string): Promise<void>;
}

/** The path is outside the cache directory, so the file survives sign-out. */
export function getPhotoPath(id: string): string {
  return `photos/${id}.jpg`;
}

/** Stores one record and one file per photo. A record is written after its file exists. */
export function createPhotoStorage(device: DeviceAdapters, businessId: string): PhotoStorage {
  const { keyValueStorage, files, crashReports } = device;
  const keyPrefix = `photos/${businessId}/`;

  function updatePhoto(photo: QueuedPhoto): Promise<void> {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, photo });
    return keyValueStorage.setItem(keyPrefix + photo.id, text);
  }

  return {
    updatePhoto,
    async readPhotos() {
      const entries = await keyValueStorage.getEntries(keyPrefix);
      const photos = entries.flatMap(([, text]) => parseJson(text, recordSchema)?.photo ?? []);
      const unreadableCount = entries.length - photos.length;
      if (unreadableCount > 0) {
        crashReports.reportError(
          new Error(`Photo queue has ${unreadableCount} unreadable records`)
        );
      }
      return photos.sort((left, right) => left.queueIndex - right.queueIndex);
    },
    async createPhoto(photo, sourceUri) {
      const path = getPhotoPath(photo.id);
      try {
        await files.copyFile(sourceUri, path);
        await updatePhoto(photo);
      } catch (cause) {
        await files.removePath(path).catch(crashReports.reportError);
        throw new ApiError('storage', `Photo write failed: ${String(cause)}`);
      }
    },
    async removePhoto(id) {
      // The record goes last, so that an interrupted removal is repeated.
      await files.removePath(getPhotoPath(id));
      await keyValueStorage.removeItem(keyPrefix + id);
    },
  };
}
