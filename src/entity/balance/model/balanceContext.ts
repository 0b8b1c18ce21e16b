import { useMemo } from 'react';
import { useStore } from 'zustand';
import { addToSearchIndex, buildSearchText, searchAccountIds } from '~/entity/account';
import { createRequiredContext } from '~/shared/lib';
import { buildDisplayedAccount, type DisplayedAccount } from '../lib/buildDisplayedAccount';
import type { BalanceStore } from './createBalanceStore';

export const [BalanceContext, useBalanceStore] =
  createRequiredContext<BalanceStore>('BalanceContext');

/** Returns the account with pending items included. Renders again only when that account changes. */
export function useDisplayedAccount(id: string | null | undefined): DisplayedAccount | null {
  const store = useBalanceStore();
  const serverAccount = useStore(store, (state) => state.accountsById.get(id ?? ''));
  const pendingItems = useStore(store, (state) => state.pendingItemsByAccountId.get(id ?? ''));
  return useMemo(
    () => buildDisplayedAccount(serverAccount, pendingItems),
    [serverAccount, pendingItems]
  );
}

/** Returns the ids of the accounts whose name, phone or ID number match `query`, sorted by name. */
export function useAccountSearch(query: string, { archived = false } = {}): string[] {
  const store = useBalanceStore();
  const serverIndex = useStore(store, (state) => state.searchIndex);
  const pendingAccountItems = useStore(store, (state) => state.pendingAccountItems);
  const searchIndex = useMemo(() => {
    const pendingEntries = pendingAccountItems.map(({ id, request }) => ({
      id,
      archived: false,
      searchText: buildSearchText(request),
    }));
    return addToSearchIndex(serverIndex, pendingEntries);
  }, [serverIndex, pendingAccountItems]);
  return useMemo(
    () => searchAccountIds(searchIndex, query, archived),
    [searchIndex, query, archived]
  );
}

/** False from sign-in until every account has been fetched once. */
export function useHasLoadedAccounts(): boolean {
  return useStore(useBalanceStore(), (state) => state.cursor !== null);
}
