import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '~/shared/api';
import { Banner, ErrorBanner } from '~/shared/ui';

interface ConfirmErrorProps {
  error: unknown;
  hasPhotos: boolean;
  needsConnection: boolean;
}

export function ConfirmError({
  error,
  hasPhotos,
  needsConnection,
}: ConfirmErrorProps): ReactElement {
  const { t } = useTranslation('transactionForm');

  if (needsConnection) return <Banner variant="error" message={t('correction.needsConnection')} />;
  if (hasPhotos && hasErrorCode(error, 'storage')) {
    return <Banner variant="error" message={t('review.photoStorageError')} />;
  }
  return <ErrorBanner error={error} />;
}
