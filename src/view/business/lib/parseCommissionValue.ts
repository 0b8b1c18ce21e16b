import { parseScaledPercent, RATE_SCALE } from '~/entity/transaction';
import {
  type DecimalInputError,
  formatAmountInput,
  parseAmountInput,
  parseDecimalInput,
} from '~/shared/money';

type ParseResult = { decimal: string } | { error: DecimalInputError | 'invalid_percent' };

export function parseFixedCommission(text: string, exponent: number): ParseResult {
  const result = parseAmountInput(text, exponent);
  return 'error' in result ? result : { decimal: formatAmountInput(result.amountMinor, exponent) };
}

export function parsePercentCommission(text: string): ParseResult {
  const result = parseDecimalInput(text, RATE_SCALE);
  if ('error' in result && result.error === 'too_many_decimals') return result;

  const isPositivePercent = 'decimal' in result && !!parseScaledPercent(result.decimal);
  return isPositivePercent ? result : { error: 'invalid_percent' };
}
