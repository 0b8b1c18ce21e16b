import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type PhotoSource, useDevice } from '~/shared/device';
import { useProfile } from '~/shared/session';
import { Banner, Button, ErrorBanner, Text } from '~/shared/ui';
import { MAX_PHOTO_COUNT } from '../../model/photoLimits';
import { writePickTarget } from '../../model/photoRecovery';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoPickerProps {
  /** The number of photos that are already attached. */
  photoCount: number;
  /** The transaction that gets the photos. A form has none yet. */
  clientId?: string;
  onPick(uris: string[]): void | Promise<void>;
}

export function PhotoPicker({ photoCount, clientId, onPick }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation(['photos', 'errors']);
  const { files, photoPicker, lifecycle, crashReports } = useDevice();
  const { staffMember } = useProfile();
  const remainingCount = MAX_PHOTO_COUNT - photoCount;

  const pick = useMutation({
    async mutationFn(source: PhotoSource) {
      await writePickTarget(files, staffMember.id, clientId);
      const result = await photoPicker.pickPhotos(source, remainingCount);
      if (result.status === 'permission_denied') return result.status;
      if (result.uris.length > 0) await onPick(result.uris.slice(0, remainingCount));
      // Some Android galleries ignore the selection limit.
      return result.uris.length > remainingCount ? 'limit_exceeded' : 'picked';
    },
  });

  if (remainingCount <= 0) {
    const message = t('errors:photo_limit_exceeded');
    if (pick.data === 'limit_exceeded') return <Banner variant="error" message={message} />;
    return (
      <Text size="caption" color="muted">
        {message}
      </Text>
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="neutral"
            isCompact
            icon={icon}
            label={t(`sources.${source}`)}
            isLoading={pick.isPending && pick.variables === source}
            isDisabled={pick.isPending && pick.variables !== source}
            onPress={() => pick.mutate(source)}
            className="flex-1"
          />
        ))}
      </View>
      {pick.data === 'permission_denied' && (
        <Banner
          variant="warning"
          message={t('cameraDenied')}
          action={{
            label: t('openSettings'),
            onPress: () => lifecycle.openSystemSettings().catch(crashReports.reportError),
          }}
        />
      )}
      <ErrorBanner error={pick.error} />
    </View>
  );
}
