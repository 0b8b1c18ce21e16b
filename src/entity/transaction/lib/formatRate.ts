import type { ApiSchemas } from '~/shared/api';

type RateFields = Pick<
  ApiSchemas['NewTransaction'],
  'currency' | 'toCurrency' | 'rate' | 'rateDirection'
>;

/** Formats an exchange's rate as it was typed: "1 USD = 3.68 ILS". Empty if there is no rate. */
export function formatRate({ currency, toCurrency, rate, rateDirection }: RateFields): string {
  if (!toCurrency || !rate) return '';
  const [base, quote] =
    rateDirection === 'divide' ? [toCurrency, currency] : [currency, toCurrency];
  return `1 ${base} = ${rate} ${quote}`;
}
