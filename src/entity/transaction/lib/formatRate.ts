import type { ApiSchemas } from '~/shared/api';

type RateFields = Pick<
  ApiSchemas['NewTransaction'],
  'currency' | 'toCurrency' | 'rate' | 'rateDirection'
>;

/** Orders the currencies of a conversion as its rate names them: 1 `base` = rate × `quote`. */
export function getRateCurrencies(
  currency: string,
  toCurrency: string,
  rateDirection: RateFields['rateDirection']
): [base: string, quote: string] {
  return rateDirection === 'divide' ? [toCurrency, currency] : [currency, toCurrency];
}

/** Formats an exchange's rate as it was typed: "1 USD = 3.68 ILS". Empty if there is no rate. */
export function formatRate({ currency, toCurrency, rate, rateDirection }: RateFields): string {
  if (!toCurrency || !rate) return '';
  const [base, quote] = getRateCurrencies(currency, toCurrency, rateDirection);
  return `1 ${base} = ${rate} ${quote}`;
}
