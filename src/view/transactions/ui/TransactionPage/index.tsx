import type { ReactElement } from 'react';
import { useTransaction } from '~/entity/transaction';
import { TransactionDetail } from '../TransactionDetail';

export function TransactionPage({ id }: { id: string }): ReactElement {
  const { data, error, refetch } = useTransaction(id);
  return <TransactionDetail data={data} error={error} refetch={refetch} />;
}
