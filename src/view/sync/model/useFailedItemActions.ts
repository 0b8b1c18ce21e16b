import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { type OutboxItem, type TransactionItem, useOutbox } from '~/entity/outbox';
import { useIsOffline } from '~/entity/sync';
import { useErrorMessage } from '~/shared/i18n';
import { usePermissions } from '~/shared/session';
import { showToast } from '~/shared/ui';

export interface ItemAction {
  label: string;
  variant: 'primary' | 'secondary';
  onPress(): void;
}

/** Returns a function that lists the ways to resolve a failed item, the recommended one first. */
export function useFailedItemActions(): (item: OutboxItem) => ItemAction[] {
  const { t } = useTranslation(['sync', 'common', 'transactionForm']);
  const outbox = useOutbox();
  const { isOwner } = usePermissions();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();

  function sendToOwner(item: TransactionItem): void {
    outbox.enqueueItem({ ...item, kind: 'approval_request' }).then(
      () => showToast(t(`transactionForm:approval.${isOffline ? 'queued' : 'sent'}`), 'info'),
      (error: unknown) => showToast(getErrorMessage(error), 'error')
    );
  }

  function openRetryForm({ kind, id }: OutboxItem): void {
    const pathname = kind === 'account' ? '/accounts/new' : '/transactions/new';
    // Unlike `navigate`, `push` keeps a half-filled form of the same route below the new one.
    router.push({ pathname, params: { retryId: id } });
  }

  return (item) => {
    const retryAction = { label: t('common:actions.retry'), onPress: () => openRetryForm(item) };
    if (isOwner || item.kind === 'account' || item.failure?.code !== 'negative_balance') {
      return [{ ...retryAction, variant: 'primary' }];
    }
    return [
      { label: t('sendToOwner'), variant: 'primary', onPress: () => sendToOwner(item) },
      { ...retryAction, variant: 'secondary' },
    ];
  };
}
