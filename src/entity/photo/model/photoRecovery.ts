import type { DeviceAdapters, FileStorage } from '~/shared/device';
import { getCachePath } from '~/shared/session';
import type { PhotoQueue } from './openPhotoQueue';

// Android may destroy the app while the camera is open. The photo then arrives at the next launch,
// and this file says what it was for: a transaction's `clientId`, or nothing for a form.
const getTargetPath = (staffId: string): string => getCachePath(staffId, 'photo-target.txt');

export function writePickTarget(
  files: FileStorage,
  staffId: string,
  clientId: string | undefined
): Promise<void> {
  return files.writeText(getTargetPath(staffId), clientId ?? '');
}

export async function recoverPhotos(
  { files, photoPicker }: DeviceAdapters,
  staffId: string,
  queue: PhotoQueue
): Promise<void> {
  const uris = await photoPicker.recoverPhotos();
  if (uris.length === 0) return;
  const clientId = await files.readText(getTargetPath(staffId));
  if (clientId) await queue.enqueuePhotos(clientId, uris);
  else queue.store.setState({ recoveredUris: uris });
}
