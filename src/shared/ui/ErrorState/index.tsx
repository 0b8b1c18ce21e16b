import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '~/shared/api';
import { useErrorMessage } from '~/shared/i18n';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { useAnnouncement } from '../lib/announcements';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** A failed load. A connection error is shown as the offline state. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  const isOffline = isConnectionError(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'states.offline' : 'states.loadFailed')}
      message={message}>
      <Button variant="secondary" label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
