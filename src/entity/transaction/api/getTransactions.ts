import type { ApiClient, ApiQuery } from '~/shared/api';
import type { Transaction, TransactionPage } from '../model/transaction';

export async function getTransactions(
  api: ApiClient,
  params: ApiQuery<'/transactions'>
): Promise<TransactionPage> {
  const { data } = await api.get<TransactionPage>('/transactions', { params });
  return data;
}

export async function findTransactionByClientId(
  api: ApiClient,
  clientId: string
): Promise<Transaction | null> {
  const { items } = await getTransactions(api, { clientId });
  return items[0] ?? null;
}
