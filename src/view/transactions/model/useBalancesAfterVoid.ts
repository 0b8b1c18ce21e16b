import { getBalanceMinor, useDisplayedAccount } from '~/entity/balance';
import { type DisplayedTransaction, getBalanceEffects } from '~/entity/transaction';

interface BalanceAfterVoid {
  accountName: string;
  currency: string;
  amountMinor: bigint;
  /** True if the void lowers this balance and leaves it below zero. */
  isOverdrawn: boolean;
}

export function useBalancesAfterVoid(transaction: DisplayedTransaction): BalanceAfterVoid[] {
  const sender = useDisplayedAccount(transaction.accountId);
  const receiver = useDisplayedAccount(transaction.toAccountId);

  return getBalanceEffects(transaction).flatMap((effect) => {
    const account = effect.accountId === transaction.accountId ? sender : receiver;
    if (!account) return [];
    const amountMinor = getBalanceMinor(account, effect.currency) - effect.amountMinor;
    return {
      accountName: account.name,
      currency: effect.currency,
      amountMinor,
      isOverdrawn: effect.amountMinor > 0n && amountMinor < 0n,
    };
  });
}
