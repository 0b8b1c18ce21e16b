import { type BreakdownError, calculateBreakdown, RATE_SCALE } from '~/entity/transaction';
import { type DecimalInputError, parseAmountInput, parseDecimalInput } from '~/shared/money';
import type { GetExponent } from '~/shared/session';
import type { FormValues, ParsedTransaction } from '../model/formValues';

export type NumberFieldName = 'amount' | 'rate' | 'commissionValue';

export type FieldIssue =
  | { field: keyof FormValues; code: BreakdownError | 'required' | 'thousands_separator' }
  | { field: NumberFieldName; code: 'too_many_decimals'; maxDecimalCount: number };

const FIELDS_BY_ERROR: Record<BreakdownError, keyof FormValues> = {
  invalid_amount: 'amount',
  invalid_converted_amount: 'amount',
  invalid_commission: 'commissionValue',
  commission_exceeds_amount: 'commissionValue',
  same_currency: 'toCurrency',
  invalid_rate: 'rate',
};

const SYNTAX_ERRORS = {
  amount: 'invalid_amount',
  rate: 'invalid_rate',
  commissionValue: 'invalid_commission',
} as const;

export function getMaxDecimalCounts(
  { currency, commissionType }: FormValues,
  getExponent: GetExponent
): Record<NumberFieldName, number> {
  const exponent = getExponent(currency);
  return {
    amount: exponent,
    rate: RATE_SCALE,
    commissionValue: commissionType === 'fixed' ? exponent : RATE_SCALE,
  };
}

/** Parses the numbers and calculates the breakdown. Fields of other types are left out. */
export function parseFormValues(
  values: FormValues,
  getExponent: GetExponent
): ParsedTransaction | { issues: FieldIssue[] } {
  const { type, accountId, toAccountId, currency, toCurrency, rateDirection, commissionType } =
    values;
  const maxDecimalCounts = getMaxDecimalCounts(values, getExponent);
  const issues: FieldIssue[] = [];

  function addIssue(field: NumberFieldName, error: DecimalInputError): void {
    if (error === 'too_many_decimals') {
      issues.push({ field, code: error, maxDecimalCount: maxDecimalCounts[field] });
    } else if (values[field].split('.').length > 2) {
      // Each typed comma has become a period.
      issues.push({ field, code: 'thousands_separator' });
    } else {
      issues.push({ field, code: values[field] === '' ? 'required' : SYNTAX_ERRORS[field] });
    }
  }

  function parseDecimalField(field: NumberFieldName): string {
    const result = parseDecimalInput(values[field], maxDecimalCounts[field]);
    if ('decimal' in result) return result.decimal;
    addIssue(field, result.error);
    return '';
  }

  const amount = parseAmountInput(values.amount, maxDecimalCounts.amount);
  if ('error' in amount) addIssue('amount', amount.error);
  const rate = type === 'exchange' ? parseDecimalField('rate') : null;
  const commissionValue = commissionType === 'none' ? '0' : parseDecimalField('commissionValue');
  if ('error' in amount || issues.length > 0) return { issues };

  const fields = {
    type,
    accountId,
    currency,
    amountMinor: amount.amountMinor,
    commissionType,
    commissionValue,
    memo: values.memo.trim() || null,
    ...(type === 'exchange' && { toCurrency, rate, rateDirection }),
    ...(type === 'transfer' && { toAccountId }),
  };
  const breakdown = calculateBreakdown(fields, getExponent);
  if (!('error' in breakdown)) return { fields, breakdown };
  return { issues: [{ field: FIELDS_BY_ERROR[breakdown.error], code: breakdown.error }] };
}
