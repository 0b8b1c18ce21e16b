import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading, Text } from '~/shared/ui';
import { usePhotoQueue } from '../../model/photoQueueContext';
import { useTransactionPhotos } from '../../model/useTransactionPhotos';
import { PhotoImage } from '../PhotoImage';
import { PhotoPicker } from '../PhotoPicker';
import { PhotoTile } from '../PhotoTile';
import { UploadFailure } from './UploadFailure';

const STATUS_BADGES = {
  uploaded: undefined,
  local: { icon: 'time-outline', color: 'note' },
  failed: { icon: 'alert-circle', color: 'danger' },
} as const;

interface PhotoGalleryProps {
  clientId: string;
  uploadedIds: readonly string[];
  onOpen(photoId: string): void;
}

/** The photos of a recorded transaction, with the buttons that add more. */
export function PhotoGallery({ clientId, uploadedIds, onOpen }: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation('photos');
  const { enqueuePhotos } = usePhotoQueue();
  const photos = useTransactionPhotos(clientId, uploadedIds);

  return (
    <View className="gap-2">
      <SectionHeading>{t('title')}</SectionHeading>
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              label={t(`tile.${photo.status}`, { number: index + 1 })}
              badge={STATUS_BADGES[photo.status]}
              onPress={() => onOpen(photo.id)}>
              <PhotoImage photo={photo} />
            </PhotoTile>
          ))}
        </View>
      )}
      {photos.some(({ status }) => status === 'local') && (
        <Text size="caption" color="muted">
          {t('localHint')}
        </Text>
      )}
      {photos.map(
        (photo, index) =>
          photo.failure && <UploadFailure key={photo.id} photo={photo} photoNumber={index + 1} />
      )}
      <PhotoPicker
        photoCount={photos.length}
        clientId={clientId}
        onPick={(uris) => enqueuePhotos(clientId, uris)}
      />
    </View>
  );
}
