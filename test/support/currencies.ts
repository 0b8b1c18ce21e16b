/** The ISO 4217 decimal places of the currencies that tests use. */
export const CURRENCY_EXPONENTS: Record<string, number> = {
  AED: 2,
  EGP: 2,
  EUR: 2,
  GBP: 2,
  ILS: 2,
  IQD: 3,
  IRR: 2,
  JOD: 3,
  JPY: 0,
  KWD: 3,
  LBP: 2,
  SAR: 2,
  TRY: 2,
  USD: 2,
};

export function getExponent(currency: string): number {
  const exponent = CURRENCY_EXPONENTS[currency];
  if (exponent === undefined) throw new Error(`CURRENCY_EXPONENTS has no entry for ${currency}`);
  return exponent;
}
