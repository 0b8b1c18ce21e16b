import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useBalanceStore } from '~/entity/balance';

/** Returns the currencies in which an account has a balance. The server keeps those active. */
export function useHeldCurrencies(): Set<string> {
  const accountsById = useStore(useBalanceStore(), (state) => state.accountsById);

  return useMemo(() => {
    const balances = [...accountsById.values()].flatMap((account) => account.balances);
    return new Set(
      balances.filter(({ amountMinor }) => amountMinor !== 0).map(({ currency }) => currency)
    );
  }, [accountsById]);
}
