import type { ApiClient, ApiQuery, ApiResponse } from '~/shared/api';
import type { Account } from '../model/account';

const PAGE_SIZE = 1_000;

interface AccountChanges {
  accounts: Account[];
  cursor: string | null;
}

/** Reads the change feed from `cursor` to its end. A null `cursor` reads every account. */
export async function getAccountChanges(
  api: ApiClient,
  cursor: string | null
): Promise<AccountChanges> {
  const changes: AccountChanges = { accounts: [], cursor };
  let hasMore = true;
  while (hasMore) {
    const params: ApiQuery<'/accounts'> = { cursor: changes.cursor ?? undefined, limit: PAGE_SIZE };
    const { data } = await api.get<ApiResponse<'/accounts'>>('/accounts', { params });
    changes.accounts.push(...data.items);
    changes.cursor = data.nextCursor;
    hasMore = data.hasMore;
  }
  return changes;
}
