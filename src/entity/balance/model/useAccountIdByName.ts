import { useMemo } from 'react';
import { useStore } from 'zustand';
import { buildSearchText } from '~/entity/account';
import { useBalanceStore } from './balanceContext';

/** Finds an account, archived and pending ones included, whose normalized name equals `name`. */
export function useAccountIdByName(name: string, excludedId: string): string | undefined {
  const store = useBalanceStore();
  const searchIndex = useStore(store, (state) => state.searchIndex);
  const pendingAccountItems = useStore(store, (state) => state.pendingAccountItems);

  return useMemo(() => {
    const nameText = buildSearchText({ name: name.trim() });
    if (nameText === '') return undefined;

    // The name is the first line of an account's search text.
    const nameLine = `${nameText}\n`;
    const isMatch = (id: string, searchText: string): boolean =>
      (searchText === nameText || searchText.startsWith(nameLine)) && id !== excludedId;
    const match =
      searchIndex.find(({ id, searchText }) => isMatch(id, searchText)) ??
      pendingAccountItems.find(({ id, request }) => isMatch(id, buildSearchText(request)));
    return match?.id;
  }, [excludedId, name, pendingAccountItems, searchIndex]);
}
