import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '~/shared/i18n';
import { Banner } from '../Banner';

interface ErrorBannerProps {
  /** Nothing is rendered while `error` is null or undefined. */
  error: unknown;
  onRetry?(): void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Banner
      variant="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
