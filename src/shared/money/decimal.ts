export const MAX_AMOUNT_MINOR = 10n ** 15n;
export const MAX_BALANCE_MINOR = 9n * 10n ** 15n;

const PLAIN_DECIMAL = /^(\d+)(?:\.(\d+))?$/;

export function getPowerOfTen(exponent: number): bigint {
  return 10n ** BigInt(exponent);
}

/**
 * Returns `text` × 10^`scale` as an integer, or null unless `text` is an unsigned decimal with at
 * most `scale` fraction digits.
 */
export function parseScaledDecimal(text: string, scale: number): bigint | null {
  const [, integerDigits, fractionDigits = ''] = PLAIN_DECIMAL.exec(text) ?? [];
  if (integerDigits === undefined || fractionDigits.length > scale) return null;
  return BigInt(integerDigits + fractionDigits.padEnd(scale, '0'));
}

/** Divides by a positive `denominator` and rounds a tie away from zero. */
export function divideHalfUp(numerator: bigint, denominator: bigint): bigint {
  if (numerator < 0n) return -divideHalfUp(-numerator, denominator);
  return (2n * numerator + denominator) / (2n * denominator);
}
