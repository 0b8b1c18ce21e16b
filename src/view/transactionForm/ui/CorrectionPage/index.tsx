import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransaction } from '~/entity/transaction';
import { ErrorState, LoadingState, Screen } from '~/shared/ui';
import { TransactionForm } from '~/widget/transactionForm';

export function CorrectionPage({ transactionId }: { transactionId: string }): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { data: original, error, refetch } = useTransaction(transactionId);

  if (!original) {
    return (
      <Screen title={t('correction.title')}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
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
