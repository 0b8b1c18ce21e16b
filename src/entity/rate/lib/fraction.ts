import { divideHalfUp, formatAmountInput, getPowerOfTen, parseScaledDecimal } from '~/shared/money';
import type { DirectedRate } from '../model/rate';

/** Maximum number of decimals in a snapshot's quote. */
export const QUOTE_SCALE = 12;

const SCALED_ONE = getPowerOfTen(QUOTE_SCALE);
const TRAILING_ZEROS = /\.?0+$/;

/** An exact positive rational number. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export function invertFraction({ numerator, denominator }: Fraction): Fraction {
  return { numerator: denominator, denominator: numerator };
}

export function divideFractions(dividend: Fraction, divisor: Fraction): Fraction {
  return {
    numerator: dividend.numerator * divisor.denominator,
    denominator: dividend.denominator * divisor.numerator,
  };
}

/** Returns the target units per source unit, or null unless `rate` is a positive decimal. */
export function parseRate({ rate, rateDirection }: DirectedRate): Fraction | null {
  const numerator = parseScaledDecimal(rate, QUOTE_SCALE);
  if (!numerator) return null;
  const fraction = { numerator, denominator: SCALED_ONE };
  return rateDirection === 'divide' ? invertFraction(fraction) : fraction;
}

/** True if `formatFraction` needs no rounding for `fraction`. */
export function isExactDecimal({ numerator, denominator }: Fraction): boolean {
  return (numerator * SCALED_ONE) % denominator === 0n;
}

/** Rounds to `scale` decimals, at least one, and omits trailing zeros. */
export function formatFraction({ numerator, denominator }: Fraction, scale = QUOTE_SCALE): string {
  const scaledValue = divideHalfUp(numerator * getPowerOfTen(scale), denominator);
  return formatAmountInput(scaledValue, scale).replace(TRAILING_ZEROS, '');
}
