import { RATE_SCALE } from '~/entity/transaction';
import {
  type DecimalInputError,
  formatAmountInput,
  getPowerOfTen,
  parseAmountInput,
  parseDecimalInput,
  parseScaledDecimal,
} from '~/shared/money';

const SCALED_HUNDRED = 100n * getPowerOfTen(RATE_SCALE);

type ParseResult = { decimal: string } | { error: DecimalInputError | 'invalid_percent' };

export function parseFixedCommission(text: string, exponent: number): ParseResult {
  const result = parseAmountInput(text, exponent);
  return 'error' in result ? result : { decimal: formatAmountInput(result.amountMinor, exponent) };
}

export function parsePercentCommission(text: string): ParseResult {
  const result = parseDecimalInput(text, RATE_SCALE);
  if ('error' in result)
    return result.error === 'too_many_decimals' ? result : { error: 'invalid_percent' };

  const percent = parseScaledDecimal(result.decimal, RATE_SCALE);
  return percent && percent <= SCALED_HUNDRED ? result : { error: 'invalid_percent' };
}
