import { type EffectSource, getBalanceEffects, getReversalEffects } from '~/entity/transaction';
import { MAX_BALANCE_MINOR } from '~/shared/money';
import { type DisplayedAccount, getBalanceMinor } from './buildDisplayedAccount';

export interface BalanceChange {
  account: DisplayedAccount;
  currency: string;
  beforeMinor: bigint;
  afterMinor: bigint;
}

/** A write that is not part of the balances yet. A correction has both fields. */
export interface ProposedWrite {
  recorded?: EffectSource;
  voided?: EffectSource;
}

/** Returns one change per affected balance of `accounts`. */
export function calculateBalanceChanges(
  { recorded, voided }: ProposedWrite,
  accounts: readonly (DisplayedAccount | null)[]
): BalanceChange[] {
  const effects = [
    ...(recorded ? getBalanceEffects(recorded) : []),
    ...(voided ? getReversalEffects(voided) : []),
  ];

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
