import type { ApiClient, ApiSchemas } from '~/shared/api';
import type { TransactionResult } from '../model/transaction';

/** Voids transaction `id` and records its replacement in one write. Returns the replacement. */
export async function correctTransaction(
  api: ApiClient,
  id: string,
  request: ApiSchemas['CorrectionRequest']
): Promise<TransactionResult> {
  const { data } = await api.post<TransactionResult>(`/transactions/${id}/correct`, request);
  return data;
}
