import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Spinner } from '~/shared/ui';
import { usePhotoSource } from '../../model/usePhotoSource';
import type { DisplayedPhoto } from '../../model/useTransactionPhotos';

interface PhotoImageProps {
  photo: DisplayedPhoto;
  contentFit?: ImageContentFit;
  label?: string;
  renderError?(retryLoad: () => void): ReactNode;
}

/** Fills its parent with a queued photo's file or an uploaded photo's download. */
export function PhotoImage({
  photo,
  contentFit = 'cover',
  label,
  renderError = () => <Icon name="image-outline" size={28} color="muted" />,
}: PhotoImageProps): ReactElement {
  const { data: source, isError, refetch } = usePhotoSource(photo);
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const hasFailed = source ? source === failedSource : isError;

  const retryLoad = (): void => {
    setFailedSource(null);
    void refetch();
  };

  return (
    <View className="absolute inset-0 items-center justify-center">
      {hasFailed && renderError(retryLoad)}
      {!hasFailed && !isLoaded && <Spinner />}
      {!hasFailed && source && (
        <Image
          source={source}
          contentFit={contentFit}
          // The disk cache would keep a customer's documents after sign-out.
          cachePolicy="memory"
          // A full-size photo keeps its resolution for zooming.
          allowDownscaling={contentFit === 'cover'}
          accessible={label !== undefined}
          accessibilityLabel={label}
          draggable={false}
          style={StyleSheet.absoluteFill}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailedSource(source)}
        />
      )}
    </View>
  );
}
