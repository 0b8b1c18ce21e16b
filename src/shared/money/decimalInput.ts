import { convertToWesternDigits } from '~/shared/lib';
import { MAX_AMOUNT_MINOR, parseScaledDecimal } from './decimal';

export type DecimalInputError = 'invalid_amount' | 'too_many_decimals';

const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const ARABIC_COMMA = /\u060C/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066B/g;

// A typed comma becomes a period at once, so only pasted text matches the first two formats.
const GROUPED_FORMATS = [
  { pattern: /^[1-9]\d{0,2}((,\d{3}){2,}|(,\d{3})+\.\d+)$/, groupSeparator: /,/g },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+,\d+$/, groupSeparator: /\./g },
  { pattern: /^[1-9]\d{0,2}([\s\u066C]\d{3})+([.,]\d*)?$/, groupSeparator: /[\s\u066C]/g },
];
const REPEATED_PERIOD_GROUPING = /^[1-9]\d{0,2}(\.\d{3}){2,}$/;
const DECIMAL_INPUT = /^(?=\.?\d)0*(\d*)(?:\.(\d*))?$/;

/** Returns what a numeric field displays: Western digits and a period as the decimal point. */
export function normalizeDecimalInput(text: string): string {
  const westernText = convertToWesternDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(ARABIC_COMMA, ',')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .trim();
  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(westernText));
  const ungroupedText = format ? westernText.replace(format.groupSeparator, '') : westernText;
  return ungroupedText.replace(/,/g, '.');
}

/** Parses a numeric field into the API's decimal string. Excess decimals are never rounded. */
export function parseDecimalInput(
  text: string,
  maxDecimalCount: number
): { decimal: string } | { error: DecimalInputError } {
  let normalizedText = normalizeDecimalInput(text);
  // With three decimals allowed, "1.250.500" may have been typed as 1,250.500 or as 1,250,500.
  if (maxDecimalCount < 3 && REPEATED_PERIOD_GROUPING.test(normalizedText)) {
    normalizedText = normalizedText.replace(/\./g, '');
  }

  const [, integerDigits, fractionDigits = ''] = DECIMAL_INPUT.exec(normalizedText) ?? [];
  if (integerDigits === undefined) return { error: 'invalid_amount' };
  if (fractionDigits.length > maxDecimalCount) return { error: 'too_many_decimals' };
  return { decimal: (integerDigits || '0') + (fractionDigits && `.${fractionDigits}`) };
}

/** Parses an amount field into a positive count of minor units. */
export function parseAmountInput(
  text: string,
  exponent: number
): { amountMinor: number } | { error: DecimalInputError } {
  const result = parseDecimalInput(text, exponent);
  if ('error' in result) return result;

  const amountMinor = parseScaledDecimal(result.decimal, exponent);
  if (!amountMinor || amountMinor > MAX_AMOUNT_MINOR) return { error: 'invalid_amount' };
  return { amountMinor: Number(amountMinor) };
}
