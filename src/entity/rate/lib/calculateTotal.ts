import { divideHalfUp, getPowerOfTen, type MinorUnits } from '~/shared/money';
import type { GetExponent } from '~/shared/session';
import type { RateSnapshot } from '../model/rate';
import { findCrossRate } from './crossRate';

export interface CurrencyAmount {
  currency: string;
  amountMinor: MinorUnits;
}

interface Total {
  /** Null if every non-zero balance lacks a rate. */
  totalMinor: bigint | null;
  /** Currencies with a non-zero balance that `totalMinor` omits. */
  missingCurrencies: string[];
  /** True if `totalMinor` depends on a rate. */
  isConverted: boolean;
}

/** Converts `balances` into `mainCurrency`, sums them exactly, and rounds once. */
export function calculateTotal(
  balances: readonly CurrencyAmount[],
  mainCurrency: string,
  snapshot: RateSnapshot | undefined,
  getExponent: GetExponent
): Total {
  const nonZeroBalances = balances.filter(({ amountMinor }) => BigInt(amountMinor) !== 0n);
  const missingCurrencies: string[] = [];
  let isConverted = false;
  // The running sum in major units of `mainCurrency`.
  let numerator = 0n;
  let denominator = 1n;

  for (const { currency, amountMinor } of nonZeroBalances) {
    const rate =
      currency === mainCurrency
        ? { numerator: 1n, denominator: 1n }
        : snapshot && findCrossRate(snapshot, currency, mainCurrency);
    if (!rate) {
      missingCurrencies.push(currency);
      continue;
    }
    const termDenominator = rate.denominator * getPowerOfTen(getExponent(currency));
    numerator = numerator * termDenominator + BigInt(amountMinor) * rate.numerator * denominator;
    denominator *= termDenominator;
    isConverted ||= currency !== mainCurrency;
  }

  const isUnknown =
    missingCurrencies.length > 0 && missingCurrencies.length === nonZeroBalances.length;
  const totalMinor = isUnknown
    ? null
    : divideHalfUp(numerator * getPowerOfTen(getExponent(mainCurrency)), denominator);
  return { totalMinor, missingCurrencies, isConverted };
}
