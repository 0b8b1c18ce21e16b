import { formatRate } from '../lib/formatRate';

test('a multiplying rate quotes the source currency', () => {
  expect(formatRate({ currency: 'USD', toCurrency: 'ILS', rate: '3.68' })).toBe('1 USD = 3.68 ILS');
});

test('a dividing rate quotes the target currency', () => {
  const exchange = { currency: 'LBP', toCurrency: 'USD', rate: '89500' };
  expect(formatRate({ ...exchange, rateDirection: 'divide' })).toBe('1 USD = 89500 LBP');
});

test('a transaction without a rate gives empty text', () => {
  expect(formatRate({ currency: 'USD' })).toBe('');
});
