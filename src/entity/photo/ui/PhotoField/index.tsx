import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Field } from '~/shared/ui';
import { MAX_PHOTO_COUNT } from '../../model/photoLimits';
import { usePhotoQueue, usePhotoQueueState } from '../../model/photoQueueContext';
import { PhotoPicker } from '../PhotoPicker';
import { PhotoTile } from '../PhotoTile';

const REMOVE_BADGE = { icon: 'close', color: 'foreground' } as const;

interface PhotoFieldProps {
  /** Temporary files, to be passed to `enqueuePhotos` once the transaction is recorded. */
  uris: readonly string[];
  onChange(uris: string[]): void;
}

export function PhotoField({ uris, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('photos');
  const { store } = usePhotoQueue();
  const recoveredUris = usePhotoQueueState((state) => state.recoveredUris);
  const canAttachRecovered =
    recoveredUris.length > 0 && uris.length + recoveredUris.length <= MAX_PHOTO_COUNT;

  // The user decides, because this form may be for another customer than the destroyed one was.
  const attachRecoveredPhotos = (): void => {
    store.setState({ recoveredUris: [] });
    onChange([...uris, ...recoveredUris]);
  };

  return (
    <Field label={t('title')}>
      <View className="gap-2">
        {uris.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {uris.map((uri, index) => (
              <PhotoTile
                key={uri}
                label={t('removePhoto', { number: index + 1 })}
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
        <PhotoPicker photoCount={uris.length} onPick={(picked) => onChange([...uris, ...picked])} />
      </View>
    </Field>
  );
}
