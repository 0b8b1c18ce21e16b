import type { ApiClient, ApiSchemas } from '~/shared/api';
import type { Account } from '../model/account';

export async function updateAccount(
  api: ApiClient,
  id: string,
  patch: ApiSchemas['AccountPatch']
): Promise<Account> {
  const { data } = await api.patch<Account>(`/accounts/${id}`, patch);
  return data;
}
