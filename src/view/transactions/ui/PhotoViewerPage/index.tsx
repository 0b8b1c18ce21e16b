import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransactionPhotos } from '~/entity/photo';
import { useDisplayedTransaction } from '~/entity/sync';
import { ErrorState, LoadingState, Screen } from '~/shared/ui';
import { PhotoViewer } from './PhotoViewer';

interface PhotoViewerPageProps {
  /** The photo that is shown first. */
  photoId: string;
  clientId: string;
}

export function PhotoViewerPage({ photoId, clientId }: PhotoViewerPageProps): ReactElement {
  const { t } = useTranslation('photos');
  const { data: transaction, error, refetch } = useDisplayedTransaction(clientId);
  const photos = useTransactionPhotos(clientId, transaction?.photoIds ?? []);
  const [selectedId, setSelectedId] = useState(photoId);
  const photo = photos.find(({ id }) => id === selectedId);

  if (photo) {
    return <PhotoViewer key={photo.id} photo={photo} photos={photos} onSelect={setSelectedId} />;
  }
  return (
    <Screen title={t('title')}>
      {transaction || error ? (
        <ErrorState error={error ?? { code: 'not_found' }} onRetry={() => void refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
