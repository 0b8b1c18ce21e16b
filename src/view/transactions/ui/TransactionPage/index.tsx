import type { ReactElement } from 'react';
import { useTransaction } from '~/entity/transaction';
import { TransactionDetail } from '../TransactionDetail';

export function TransactionPage({ id }: { id: string }): ReactElement {
  return <TransactionDetail query={useTransaction(id)} />;
}
