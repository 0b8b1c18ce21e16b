import { usePhotoQueueState } from './photoQueueContext';
import type { QueuedPhoto } from './photoStorage';

export interface DisplayedPhoto extends Pick<QueuedPhoto, 'id' | 'failure'> {
  status: 'local' | 'uploaded' | 'failed';
}

/** Returns the photos on the server, `uploadedIds`, followed by those queued for `clientId`. */
export function useTransactionPhotos(
  clientId: string,
  uploadedIds: readonly string[]
): DisplayedPhoto[] {
  const queuedPhotos = usePhotoQueueState(({ photos }) =>
    photos.filter((photo) => photo.clientId === clientId && !uploadedIds.includes(photo.id))
  );
  return [
    ...uploadedIds.map((id) => ({ id, status: 'uploaded', failure: null }) as const),
    ...queuedPhotos.map(
      ({ id, failure }) => ({ id, status: failure ? 'failed' : 'local', failure }) as const
    ),
  ];
}
