import { type DisplayedAccount, getBalanceMinor } from '~/entity/balance';
import { getBalanceEffects, type Transaction } from '~/entity/transaction';
import { MAX_BALANCE_MINOR } from '~/shared/money';
import type { ParsedTransaction } from '../model/formValues';

export interface BalanceChange {
  account: DisplayedAccount;
  currency: string;
  beforeMinor: bigint;
  afterMinor: bigint;
}

/** Returns one change per affected balance. A correction also reverses its `original`. */
export function calculateBalanceChanges(
  { fields, breakdown }: ParsedTransaction,
  accounts: readonly (DisplayedAccount | null)[],
  original?: Transaction
): BalanceChange[] {
  const reversals = (original ? getBalanceEffects(original) : []).map((effect) => ({
    ...effect,
    amountMinor: -effect.amountMinor,
  }));
  const effects = [...getBalanceEffects({ ...fields, ...breakdown }), ...reversals];

  const changes = new Map<string, BalanceChange>();
  for (const { accountId, currency, amountMinor } of effects) {
    const account = accounts.find((candidate) => candidate?.id === accountId);
    if (!account) continue;
    const key = `${accountId}/${currency}`;
    const beforeMinor = getBalanceMinor(account, currency);
    const afterMinor = (changes.get(key)?.afterMinor ?? beforeMinor) + amountMinor;
    changes.set(key, { account, currency, beforeMinor, afterMinor });
  }
  return [...changes.values()];
}

/** As on the server, a negative balance counts only if the change lowers it. */
export function isOverdraft({ beforeMinor, afterMinor }: BalanceChange): boolean {
  return afterMinor < 0n && afterMinor < beforeMinor;
}

export function exceedsBalanceLimit({ afterMinor }: BalanceChange): boolean {
  return afterMinor > MAX_BALANCE_MINOR || afterMinor < -MAX_BALANCE_MINOR;
}
