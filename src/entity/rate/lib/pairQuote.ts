import type { DirectedRate, PairQuote, PairRate } from '../model/rate';
import { divideFractions, invertFraction, parseRate } from './fraction';

const MAX_DEVIATION_PERCENT = 3n;

/** Returns the owner's rate for a customer who gives `currency` and receives `toCurrency`. */
export function findPairQuote(
  pairRates: readonly PairRate[],
  currency: string | null | undefined,
  toCurrency: string | null | undefined
): PairQuote | null {
  for (const { base, quote, buyRate, sellRate, updatedAt } of pairRates) {
    if (base === currency && quote === toCurrency) {
      return { rate: buyRate, rateDirection: 'multiply', updatedAt };
    }
    if (quote === currency && base === toCurrency) {
      return { rate: sellRate, rateDirection: 'divide', updatedAt };
    }
  }
  return null;
}

/**
 * True if `typedRate`, restated in the direction of `quote`, differs from it by more than 3%.
 * False without a `quote` or for an invalid rate.
 */
export function isRateFarFromQuote(typedRate: DirectedRate, quote: DirectedRate | null): boolean {
  const typedValue = parseRate(typedRate);
  const quotedValue = quote && parseRate(quote);
  if (!typedValue || !quotedValue) return false;

  const ratio = divideFractions(typedValue, quotedValue);
  const { numerator, denominator } =
    quote.rateDirection === 'divide' ? invertFraction(ratio) : ratio;
  const difference = numerator > denominator ? numerator - denominator : denominator - numerator;
  return difference * 100n > denominator * MAX_DEVIATION_PERCENT;
}
