import { useCallback } from 'react';
import { useBalanceStore } from './balanceContext';

export type GetAccountStatus = (id: string) => 'active' | 'archived' | 'missing';

/** Returns a lookup that sums no pending item, so a form can call it on every keystroke. */
export function useGetAccountStatus(): GetAccountStatus {
  const store = useBalanceStore();
  return useCallback(
    (id) => {
      const { accountsById, pendingItemsByAccountId } = store.getState();
      const account = accountsById.get(id);
      if (account) return account.archived ? 'archived' : 'active';
      const isPending = pendingItemsByAccountId.get(id)?.some((item) => item.kind === 'account');
      return isPending ? 'active' : 'missing';
    },
    [store]
  );
}
