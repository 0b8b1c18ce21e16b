import type { ApiClient } from '~/shared/api';
import type { Account } from '../model/account';

/** The server archives the account instead if it has transactions. */
export async function deleteAccount(api: ApiClient, id: string): Promise<Account> {
  const { data } = await api.delete<Account>(`/accounts/${id}`);
  return data;
}
