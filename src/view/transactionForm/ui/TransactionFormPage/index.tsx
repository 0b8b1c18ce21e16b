import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TRANSACTION_TYPES } from '~/entity/transaction';
import { type RecordingResult, TransactionForm } from '~/widget/transactionForm';
import { CorrectionPage } from '../CorrectionPage';
import { RetryPage } from '../RetryPage';

/** `retryId` is the id of a failed outbox item, and `correctId` that of a saved transaction. */
export type TransactionFormParams = Partial<
  Record<'type' | 'accountId' | 'retryId' | 'correctId', string>
>;

function showNewBalance({ accountId, clientId }: RecordingResult): void {
  router.dismissTo({ pathname: '/accounts/[id]', params: { id: accountId, recordedId: clientId } });
}

export function TransactionFormPage(params: TransactionFormParams): ReactElement {
  const { accountId, retryId, correctId } = params;
  if (retryId) return <RetryPage key={retryId} itemId={retryId} />;
  if (correctId) return <CorrectionPage key={correctId} transactionId={correctId} />;

  const type = TRANSACTION_TYPES.find((candidate) => candidate === params.type) ?? 'deposit';
  return <TransactionForm source={{ kind: 'new', type, accountId }} onRecorded={showNewBalance} />;
}
