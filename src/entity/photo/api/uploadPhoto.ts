import { type ApiClient, ApiError } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { getPhotoPath } from '../model/photoStorage';

// A photo of 500 kB takes longer than an ordinary request's timeout on a weak mobile connection.
const UPLOAD_TIMEOUT_MS = 90_000;

interface PhotoUpload {
  api: ApiClient;
  device: Pick<DeviceAdapters, 'files' | 'network'>;
  transactionId: string;
  photoId: string;
}

/** Sends a queued photo's file. The server stores a repeated `photoId` once. */
export async function uploadPhoto(upload: PhotoUpload): Promise<void> {
  const { api, device, transactionId, photoId } = upload;
  const form = new FormData();
  form.append('id', photoId);
  await device.network.appendFile(form, 'file', {
    uri: await device.files.getUri(getPhotoPath(photoId)),
    name: `${photoId}.jpg`,
    mimeType: 'image/jpeg',
  });

  const { data } = await api.post<{ id: string }>(`/transactions/${transactionId}/photos`, form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  // A 2xx from a proxy must never remove the only copy of a photo.
  if (data?.id !== photoId) {
    throw new ApiError('unexpected_response', 'Response does not echo the id of the photo');
  }
}
