import { formatMoney } from '../formatMoney';

test.each([
  { amountMinor: 1_245_075, currency: 'USD', exponent: 2, expected: '12,450.75 USD' },
  { amountMinor: -5, currency: 'USD', exponent: 2, expected: '-0.05 USD' },
  { amountMinor: 0, currency: 'JOD', exponent: 3, expected: '0.000 JOD' },
  { amountMinor: -125_000, currency: 'JPY', exponent: 0, expected: '-125,000 JPY' },
])('formats $expected', ({ amountMinor, currency, exponent, expected }) => {
  expect(formatMoney(amountMinor, currency, exponent)).toBe(expected);
});

test('a sum above 2^53 keeps every digit', () => {
  expect(formatMoney('90071992547409931', 'IRR', 2)).toBe('900,719,925,474,099.31 IRR');
});
