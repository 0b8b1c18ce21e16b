import type { ApiSchemas } from '~/shared/api';
import type { DirectedRate, RateSnapshot } from '../model/rate';
import { findCrossRate, findStoredRate } from './crossRate';
import {
  formatFraction,
  type Fraction,
  invertFraction,
  isExactDecimal,
  parseRate,
} from './fraction';

type RateDirection = DirectedRate['rateDirection'];

/** The rate from one base currency to each other currency. An empty `rate` means no quote. */
export type RatesByCurrency = Record<string, DirectedRate>;

export const OPPOSITE_DIRECTIONS = { multiply: 'divide', divide: 'multiply' } as const;

function formatDirectedRate(value: Fraction, rateDirection: RateDirection): DirectedRate {
  const rate = formatFraction(rateDirection === 'divide' ? invertFraction(value) : value);
  return { rate, rateDirection };
}

/** Prefers a direction that needs no rounding, then the one with more significant digits. */
function selectDirection(value: Fraction): RateDirection {
  const isMultiplierExact = isExactDecimal(value);
  if (isMultiplierExact !== isExactDecimal(invertFraction(value))) {
    return isMultiplierExact ? 'multiply' : 'divide';
  }
  return value.numerator > value.denominator ? 'multiply' : 'divide';
}

function restateRate(snapshot: RateSnapshot, base: string, currency: string): DirectedRate | null {
  if (base === snapshot.base) return findStoredRate(snapshot, currency);
  if (currency === snapshot.base) {
    const stored = findStoredRate(snapshot, base);
    return stored && { ...stored, rateDirection: OPPOSITE_DIRECTIONS[stored.rateDirection] };
  }
  const crossRate = findCrossRate(snapshot, base, currency);
  return crossRate && formatDirectedRate(crossRate, selectDirection(crossRate));
}

/** Expresses the rates of `currencies` against `base`. Only a cross rate can be rounded. */
export function restateRates(
  snapshot: RateSnapshot,
  base: string,
  currencies: readonly string[]
): RatesByCurrency {
  return Object.fromEntries(
    currencies
      .filter((currency) => currency !== base)
      .map((currency) => [
        currency,
        restateRate(snapshot, base, currency) ?? { rate: '', rateDirection: 'divide' },
      ])
  );
}

/** Returns the same conversion in the other direction. An invalid `rate` is kept as it is. */
export function swapRateDirection(directedRate: DirectedRate): DirectedRate {
  const rateDirection = OPPOSITE_DIRECTIONS[directedRate.rateDirection];
  const value = parseRate(directedRate);
  return value ? formatDirectedRate(value, rateDirection) : { ...directedRate, rateDirection };
}

export function buildSnapshot(base: string, rates: RatesByCurrency): ApiSchemas['NewRateSnapshot'] {
  const entries = Object.entries(rates).filter(([, { rate }]) => rate !== '');
  return {
    base,
    quotes: Object.fromEntries(entries.map(([currency, { rate }]) => [currency, rate])),
    quoteDirections: Object.fromEntries(
      entries.map(([currency, { rateDirection }]) => [currency, rateDirection])
    ),
  };
}
