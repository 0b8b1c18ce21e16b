import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLoadedAccounts } from '~/entity/balance';
import { useSyncStatus, useSyncWorker } from '~/entity/sync';
import { ErrorState, LoadingState } from '~/shared/ui';

/** Renders `children` after the first sync. Before it, a missing account may still exist. */
export function FirstLoadGuard({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('accounts');
  const { requestSync } = useSyncWorker();
  const error = useSyncStatus((status) => status.error);
  const hasLoadedAccounts = useHasLoadedAccounts();

  if (hasLoadedAccounts) return children;
  if (error) return <ErrorState error={error} onRetry={requestSync} />;
  return <LoadingState message={t('list.loading')} />;
}
