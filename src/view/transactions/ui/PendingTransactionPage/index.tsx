import type { ReactElement } from 'react';
import { useDisplayedTransaction } from '~/entity/sync';
import { TransactionDetail } from '../TransactionDetail';

/** The detail of a transaction that has no id yet. It stays open while the transaction is saved. */
export function PendingTransactionPage({ clientId }: { clientId: string }): ReactElement {
  return <TransactionDetail query={useDisplayedTransaction(clientId)} />;
}
