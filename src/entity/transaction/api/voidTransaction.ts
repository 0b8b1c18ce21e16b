import type { ApiClient, ApiSchemas } from '~/shared/api';
import type { TransactionResult } from '../model/transaction';

export async function voidTransaction(
  api: ApiClient,
  id: string,
  request: ApiSchemas['VoidRequest']
): Promise<TransactionResult> {
  const { data } = await api.post<TransactionResult>(`/transactions/${id}/void`, request);
  return data;
}
