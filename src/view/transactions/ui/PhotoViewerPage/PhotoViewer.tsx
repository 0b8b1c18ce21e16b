import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type DisplayedPhoto, PhotoImage } from '~/entity/photo';
import { useLayoutDirection } from '~/shared/i18n';
import { Banner, IconButton, Text } from '~/shared/ui';
import { useZoom } from '../../model/useZoom';

interface PhotoViewerProps {
  photo: DisplayedPhoto;
  /** Every photo of the transaction, including `photo`. */
  photos: DisplayedPhoto[];
  onSelect(photoId: string): void;
}

export function PhotoViewer({ photo, photos, onSelect }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const insets = useSafeAreaInsets();
  const forwardDirection = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  const index = photos.indexOf(photo);

  const selectNeighbor = (offset: number): void => {
    const neighbor = photos[index + offset];
    if (neighbor) onSelect(neighbor.id);
  };
  const zoom = useZoom((direction) => selectNeighbor(direction === forwardDirection ? 1 : -1));

  return (
    <View className="flex-1 overflow-hidden bg-black">
      <StatusBar style="light" />
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} className="flex-1" onLayout={zoom.onLayout}>
          <Animated.View style={[StyleSheet.absoluteFill, zoom.contentStyle]}>
            <PhotoImage
              photo={photo}
              contentFit="contain"
              label={t(`tile.${photo.status}`, { number: index + 1 })}
              renderError={(retryLoad) => (
                <View className="w-full px-4">
                  <Banner
                    variant="error"
                    title={t('viewer.loadFailed')}
                    message={t('viewer.loadFailedHint')}
                    action={{ label: t('common:actions.retry'), onPress: retryLoad }}
                  />
                </View>
              )}
            />
          </Animated.View>
        </View>
      </GestureDetector>

      <View
        className="absolute inset-x-4 mt-3 flex-row justify-between"
        style={{ top: insets.top }}>
        <IconButton
          variant="neutral"
          icon="close"
          label={t('common:actions.close')}
          onPress={() => router.back()}
        />
        <IconButton
          variant="neutral"
          icon={zoom.isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(zoom.isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
          onPress={zoom.toggleZoom}
        />
      </View>
      {photos.length > 1 && (
        <View
          className="absolute mb-4 flex-row items-center self-center rounded-full bg-surface"
          style={{ bottom: insets.bottom }}>
          <IconButton
            icon="chevron-back"
            label={t('viewer.previous')}
            isDisabled={index === 0}
            onPress={() => selectNeighbor(-1)}
          />
          <Text font="strong" aria-live="polite">
            {t('viewer.position', { number: index + 1, total: photos.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('viewer.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => selectNeighbor(1)}
          />
        </View>
      )}
    </View>
  );
}
