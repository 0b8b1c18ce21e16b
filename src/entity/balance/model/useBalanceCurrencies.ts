import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useBalanceStore } from './balanceContext';

/**
 * Returns the currencies of the server's non-zero balances. With `includeZero`, it returns every
 * currency that has a transaction. It reads every account after each change to one.
 */
export function useBalanceCurrencies({ includeZero = false } = {}): Set<string> {
  const accountsById = useStore(useBalanceStore(), (state) => state.accountsById);

  return useMemo(() => {
    const balances = [...accountsById.values()]
      .flatMap((account) => account.balances)
      .filter(({ amountMinor }) => includeZero || amountMinor !== 0);
    return new Set(balances.map(({ currency }) => currency));
  }, [accountsById, includeZero]);
}
