/** An integer count of minor units. Reports send it as a string, since sums can exceed 2^53. */
export type MinorUnits = bigint | number | string;

interface AmountParts {
  sign: '' | '-';
  /** Grouped in threes: "12,450". */
  integerPart: string;
  /** With its decimal point, ".75", or empty when the exponent is 0. */
  fractionPart: string;
}

const GROUP_BOUNDARIES = /\B(?=(\d{3})+$)/g;

export function splitAmount(amountMinor: MinorUnits, exponent: number): AmountParts {
  const value = BigInt(amountMinor);
  const digits = (value < 0n ? -value : value).toString().padStart(exponent + 1, '0');
  const integerLength = digits.length - exponent;
  return {
    sign: value < 0n ? '-' : '',
    integerPart: digits.slice(0, integerLength).replace(GROUP_BOUNDARIES, ','),
    fractionPart: exponent === 0 ? '' : `.${digits.slice(integerLength)}`,
  };
}

/** Formats for display, without the currency: "-12,450.75". */
export function formatAmount(amountMinor: MinorUnits, exponent: number): string {
  const { sign, integerPart, fractionPart } = splitAmount(amountMinor, exponent);
  return sign + integerPart + fractionPart;
}

/** Formats for an amount field, without grouping: "12450.75". */
export function formatAmountInput(amountMinor: MinorUnits, exponent: number): string {
  return formatAmount(amountMinor, exponent).replace(/,/g, '');
}

/** Formats for display: "-12,450.75 USD". */
export function formatMoney(amountMinor: MinorUnits, currency: string, exponent: number): string {
  return `${formatAmount(amountMinor, exponent)} ${currency}`;
}
