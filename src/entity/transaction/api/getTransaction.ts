import type { ApiClient } from '~/shared/api';
import type { Transaction } from '../model/transaction';

export async function getTransaction(api: ApiClient, id: string): Promise<Transaction> {
  const { data } = await api.get<Transaction>(`/transactions/${encodeURIComponent(id)}`);
  return data;
}
