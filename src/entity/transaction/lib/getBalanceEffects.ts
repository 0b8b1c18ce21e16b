import type { ApiSchemas } from '~/shared/api';
import type { Breakdown } from './calculateBreakdown';

export interface BalanceEffect {
  accountId: string;
  currency: string;
  /** Signed: a debit is negative. */
  amountMinor: bigint;
}

export type EffectSource = Breakdown &
  Pick<
    ApiSchemas['NewTransaction'],
    'accountId' | 'toAccountId' | 'currency' | 'toCurrency' | 'amountMinor'
  >;

/** Returns the source effect, then the credit of an exchange or a transfer. */
export function getBalanceEffects(transaction: EffectSource): BalanceEffect[] {
  const { accountId, toAccountId, currency, toCurrency, amountMinor, toAmountMinor } = transaction;
  const effects = [{ accountId, currency, amountMinor: BigInt(transaction.netMinor) }];
  if (toCurrency && toAmountMinor !== null) {
    effects.push({ accountId, currency: toCurrency, amountMinor: BigInt(toAmountMinor) });
  }
  if (toAccountId) {
    effects.push({ accountId: toAccountId, currency, amountMinor: BigInt(amountMinor) });
  }
  return effects;
}

/** Returns the effects of voiding `transaction`. */
export function getReversalEffects(transaction: EffectSource): BalanceEffect[] {
  return getBalanceEffects(transaction).map((effect) => ({
    ...effect,
    amountMinor: -effect.amountMinor,
  }));
}
