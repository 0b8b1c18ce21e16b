import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransaction } from '~/entity/transaction';
import { QueryFallback, Screen } from '~/shared/ui';
import { TransactionForm } from '~/widget/transactionForm';

export function CorrectionPage({ transactionId }: { transactionId: string }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const query = useTransaction(transactionId);
  const original = query.data;

  if (!original) {
    return (
      <Screen title={t('correction.title')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <TransactionForm
      source={{ kind: 'correction', original }}
      onRecorded={(result) => router.dismissTo(`/transactions/${result.transactionId}`)}
    />
  );
}
