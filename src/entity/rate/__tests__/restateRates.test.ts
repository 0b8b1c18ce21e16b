import { restateRates, swapRateDirection } from '../lib/restateRates';

const SNAPSHOT = {
  base: 'ILS',
  quotes: { USD: '3.70', JOD: '5.20', EUR: '3.90' },
  quoteDirections: { USD: 'divide', JOD: 'divide', EUR: 'divide' },
};

test.each([
  ['a rate against the same base stays as typed', 'ILS', 'USD', '3.70', 'divide'],
  ['the former base keeps the typed digits', 'JOD', 'ILS', '5.20', 'multiply'],
  ['a cross rate takes the direction that is exact', 'JOD', 'EUR', '0.75', 'divide'],
  ['a rounded cross rate is above 1', 'JOD', 'USD', '1.405405405405', 'multiply'],
  ['a currency without a quote is empty', 'JOD', 'GBP', '', 'divide'],
])('%s', (_name, base, currency, rate, rateDirection) => {
  expect(restateRates(SNAPSHOT, base, [base, currency])).toEqual({
    [currency]: { rate, rateDirection },
  });
});

test.each([
  ['0.01', '100'],
  ['89500', '0.000011173184'],
  ['', ''],
])('swapping "%s" gives "%s"', (rate, expectedRate) => {
  expect(swapRateDirection({ rate, rateDirection: 'multiply' })).toEqual({
    rate: expectedRate,
    rateDirection: 'divide',
  });
});
