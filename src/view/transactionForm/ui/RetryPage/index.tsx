import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '~/entity/outbox';
import { EmptyState, Screen } from '~/shared/ui';
import { TransactionForm } from '~/widget/transactionForm';

export function RetryPage({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { store } = useOutbox();
  // Read once, because Confirm replaces the item while the form is still on screen.
  const [item] = useState(() => store.getState().items.find(({ id }) => id === itemId));

  if (!item?.failure || item.kind === 'account') {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-done"
          tone="neutral"
          title={t('retry.missing')}
          message={t('retry.missingHint')}
        />
      </Screen>
    );
  }
  // The previous screen may be another, half-filled form.
  return <TransactionForm source={{ kind: 'retry', item }} onRecorded={() => router.back()} />;
}
