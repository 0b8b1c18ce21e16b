import { getExponent } from '~test/support/currencies';
import { buildInitialValues } from '../buildInitialValues';

test.each([
  ['no balance', {}, 'USD', 'EUR'],
  ['the main currency among others', { EUR: 1n, USD: 1n }, 'USD', 'EUR'],
  ['only another currency', { ILS: 1n, USD: 0n }, 'ILS', 'USD'],
])('a customer with %s gets a fitting pair', (_, amounts, currency, toCurrency) => {
  const values = buildInitialValues(
    { kind: 'new', type: 'exchange' },
    {
      business: { mainCurrency: 'USD', currencies: ['EUR', 'ILS', 'USD'], defaultCommissions: [] },
      balances: Object.entries<bigint>(amounts).map(([code, amountMinor]) => ({
        currency: code,
        amountMinor,
      })),
      pairRates: [],
      getExponent,
    }
  );

  expect(values).toMatchObject({ currency, toCurrency });
});
