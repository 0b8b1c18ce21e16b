import type { DirectedRate, PairQuote, PairRate, RateSnapshot } from '../model/rate';
import { findCrossRate } from './crossRate';
import {
  divideFractions,
  formatFraction,
  type Fraction,
  invertFraction,
  parseRate,
} from './fraction';

const MAX_QUOTE_DEVIATION_PERCENT = 3n;
/** Wide enough for an outdated snapshot, and narrow enough to detect an inverted EUR/USD. */
const MAX_SNAPSHOT_DEVIATION_PERCENT = 15n;
const DISPLAYED_SCALE = 4;

function exceedsDeviation({ numerator, denominator }: Fraction, maxPercent: bigint): boolean {
  const difference = numerator > denominator ? numerator - denominator : denominator - numerator;
  return difference * 100n > denominator * maxPercent;
}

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
  const directedRatio = quote.rateDirection === 'divide' ? invertFraction(ratio) : ratio;
  return exceedsDeviation(directedRatio, MAX_QUOTE_DEVIATION_PERCENT);
}

/**
 * Returns the rate of `snapshot` from `base` to `quote` if `buyRate` is over 15% from it, as after
 * typing the reciprocal. The rate is rounded for display, in the direction that is above 1.
 */
export function findConflictingRate(
  snapshot: RateSnapshot,
  { base, quote, buyRate }: Pick<PairRate, 'base' | 'quote' | 'buyRate'>
): DirectedRate | null {
  const typedValue = parseRate({ rate: buyRate, rateDirection: 'multiply' });
  const crossRate = findCrossRate(snapshot, base, quote);
  if (!typedValue || !crossRate) return null;

  const ratio = divideFractions(typedValue, crossRate);
  if (!exceedsDeviation(ratio, MAX_SNAPSHOT_DEVIATION_PERCENT)) return null;

  return crossRate.numerator >= crossRate.denominator
    ? { rate: formatFraction(crossRate, DISPLAYED_SCALE), rateDirection: 'multiply' }
    : { rate: formatFraction(invertFraction(crossRate), DISPLAYED_SCALE), rateDirection: 'divide' };
}
