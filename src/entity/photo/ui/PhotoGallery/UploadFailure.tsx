import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '~/shared/i18n';
import { Banner, Button } from '~/shared/ui';
import { usePhotoQueue } from '../../model/photoQueueContext';
import type { DisplayedPhoto } from '../../model/useTransactionPhotos';

interface UploadFailureProps {
  photo: DisplayedPhoto;
  photoNumber: number;
}

export function UploadFailure({ photo, photoNumber }: UploadFailureProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const getErrorMessage = useErrorMessage();
  const queue = usePhotoQueue();
  const { mutate, error } = useMutation({
    mutationFn: (operation: 'retryPhoto' | 'removePhoto') => queue[operation](photo.id),
  });

  return (
    <View className="rounded-control bg-danger-soft">
      <Banner
        variant="error"
        title={t('failedTitle', { number: photoNumber })}
        message={getErrorMessage(error ?? photo.failure)}
      />
      <View className="-mt-3 flex-row flex-wrap justify-end px-1">
        <Button
          variant="dangerText"
          isCompact
          label={t('remove')}
          accessibilityLabel={t('removePhoto', { number: photoNumber })}
          onPress={() => mutate('removePhoto')}
        />
        <Button
          variant="dangerText"
          isCompact
          label={t('common:actions.retry')}
          onPress={() => mutate('retryPhoto')}
        />
      </View>
    </View>
  );
}
