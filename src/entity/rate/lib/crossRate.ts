import type { DirectedRate, RateSnapshot } from '../model/rate';
import { divideFractions, type Fraction, parseRate } from './fraction';

/** Returns the stored rate from `snapshot.base` to `currency`. */
export function findStoredRate(snapshot: RateSnapshot, currency: string): DirectedRate | null {
  const rate = snapshot.quotes[currency];
  if (rate === undefined) return null;
  return { rate, rateDirection: snapshot.quoteDirections[currency] ?? 'multiply' };
}

function findUnitsPerBase(snapshot: RateSnapshot, currency: string): Fraction | null {
  if (currency === snapshot.base) return { numerator: 1n, denominator: 1n };
  const storedRate = findStoredRate(snapshot, currency);
  return storedRate && parseRate(storedRate);
}

/** Returns the exact units of `toCurrency` per unit of `currency`, or null if a quote is missing. */
export function findCrossRate(
  snapshot: RateSnapshot,
  currency: string,
  toCurrency: string
): Fraction | null {
  const sourceUnits = findUnitsPerBase(snapshot, currency);
  const targetUnits = findUnitsPerBase(snapshot, toCurrency);
  return sourceUnits && targetUnits && divideFractions(targetUnits, sourceUnits);
}
