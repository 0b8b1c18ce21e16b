import type { AccountTable, StoredAccount } from '../model/account';
import { addToSearchIndex } from './searchIndex';

/** Returns `table` with `changedAccounts` applied in order. A deleted account is removed. */
export function mergeAccounts(table: AccountTable, changedAccounts: StoredAccount[]): AccountTable {
  const accountsById = new Map(table.accountsById);
  const reindexedIds = new Set<string>();
  for (const account of changedAccounts) {
    const previous = accountsById.get(account.id);
    const isIndexCurrent =
      !account.deleted &&
      previous?.searchText === account.searchText &&
      previous.archived === account.archived;
    if (!isIndexCurrent) reindexedIds.add(account.id);

    if (account.deleted) accountsById.delete(account.id);
    else accountsById.set(account.id, account);
  }
  if (reindexedIds.size === 0) return { accountsById, searchIndex: table.searchIndex };

  const searchIndex = addToSearchIndex(
    table.searchIndex.filter(({ id }) => !reindexedIds.has(id)),
    [...reindexedIds].flatMap((id) => accountsById.get(id) ?? [])
  );
  return { accountsById, searchIndex };
}
