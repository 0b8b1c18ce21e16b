import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '~/shared/device';
import { Banner, Field } from '~/shared/ui';
import { MAX_PHOTO_COUNT } from '../../model/photoLimits';
import { usePhotoQueue, usePhotoQueueState } from '../../model/photoQueueContext';
import { useTransactionPhotos } from '../../model/useTransactionPhotos';
import { PhotoImage } from '../PhotoImage';
import { PhotoPicker } from '../PhotoPicker';
import { PhotoTile } from '../PhotoTile';

const REMOVE_BADGE = { icon: 'close', color: 'foreground' } as const;

interface PhotoFieldProps {
  /** Temporary files, to be passed to `recordWithPhotos` on Confirm. */
  uris: readonly string[];
  onChange(uris: string[]): void;
  /** A retried item already has its photos in the queue. They are shown before `uris`. */
  clientId?: string;
}

export function PhotoField({ uris, onChange, clientId = '' }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('photos');
  const { crashReports } = useDevice();
  const { store, removePhoto } = usePhotoQueue();
  const queuedPhotos = useTransactionPhotos(clientId, []);
  const photoCount = queuedPhotos.length + uris.length;
  const recoveredUris = usePhotoQueueState((state) => state.recoveredUris);
  const canAttachRecovered =
    recoveredUris.length > 0 && photoCount + recoveredUris.length <= MAX_PHOTO_COUNT;

  // The user decides, because this form may be for another customer than the destroyed one was.
  const attachRecoveredPhotos = (): void => {
    store.setState({ recoveredUris: [] });
    onChange([...uris, ...recoveredUris]);
  };

  return (
    <Field label={t('title')}>
      <View className="gap-2">
        {photoCount > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {queuedPhotos.map((photo, index) => (
              <PhotoTile
                key={photo.id}
                label={t('removePhoto', { number: index + 1 })}
                badge={REMOVE_BADGE}
                onPress={() => removePhoto(photo.id).catch(crashReports.reportError)}>
                <PhotoImage photo={photo} />
              </PhotoTile>
            ))}
            {uris.map((uri, index) => (
              <PhotoTile
                key={uri}
                label={t('removePhoto', { number: queuedPhotos.length + index + 1 })}
                badge={REMOVE_BADGE}
                onPress={() => onChange(uris.filter((other) => other !== uri))}>
                <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
              </PhotoTile>
            ))}
          </View>
        )}
        {canAttachRecovered && (
          <Banner
            variant="info"
            message={t('recovered')}
            action={{ label: t('attachRecovered'), onPress: attachRecoveredPhotos }}
          />
        )}
        <PhotoPicker photoCount={photoCount} onPick={(picked) => onChange([...uris, ...picked])} />
      </View>
    </Field>
  );
}
