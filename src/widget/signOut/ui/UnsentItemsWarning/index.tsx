import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutboxState } from '~/entity/outbox';
import { usePhotoQueueState } from '~/entity/photo';
import { Banner } from '~/shared/ui';

/** Counts what a sign-out would leave on the phone. Renders nothing if everything is sent. */
export function UnsentItemsWarning(): ReactElement | null {
  const { t } = useTranslation('auth');
  const itemCount = useOutboxState((state) => state.items.length);
  const photoCount = usePhotoQueueState((state) => state.photos.length);
  const counts = [
    itemCount > 0 && t('signOut.unsentItems', { count: itemCount }),
    photoCount > 0 && t('signOut.unsentPhotos', { count: photoCount }),
  ].filter(Boolean);
  if (counts.length === 0) return null;

  return (
    <Banner variant="warning" title={counts.join('\n')} message={t('signOut.unsentMessage')} />
  );
}
