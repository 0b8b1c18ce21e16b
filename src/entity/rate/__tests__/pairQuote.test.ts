import { calculateBreakdown } from '~/entity/transaction/lib/calculateBreakdown';
import { getExponent } from '~test/support/currencies';
import { findConflictingRate, findPairQuote, isRateFarFromQuote } from '../lib/pairQuote';

const PAIR_RATES = [{ base: 'USD', quote: 'ILS', buyRate: '3.68', sellRate: '3.72' }];

test.each([
  [100_000, 'USD', 368_000, 'ILS'],
  [372_000, 'ILS', 100_000, 'USD'],
])('%i minor units of %s give %i of %s', (amountMinor, currency, toAmountMinor, toCurrency) => {
  const quote = findPairQuote(PAIR_RATES, currency, toCurrency);
  const exchange = { type: 'exchange', commissionType: 'none', amountMinor, currency, toCurrency };

  expect(calculateBreakdown({ ...exchange, ...quote }, getExponent)).toMatchObject({
    toAmountMinor,
  });
});

test('a pair that the owner has not set has no quote', () => {
  expect(findPairQuote(PAIR_RATES, 'USD', 'EUR')).toBeNull();
});

test.each([
  ['36.8', 'multiply', true],
  ['3.7904', 'multiply', false],
  ['3.790401', 'multiply', true],
  ['3.5696', 'multiply', false],
  ['3.569599', 'multiply', true],
  ['0.271739', 'divide', false],
  ['3.68', 'divide', true],
  ['', 'multiply', false],
])('against a buy rate of 3.68, "%s" with %s is far: %s', (rate, rateDirection, expected) => {
  const quote = findPairQuote(PAIR_RATES, 'USD', 'ILS');
  expect(isRateFarFromQuote({ rate, rateDirection }, quote)).toBe(expected);
});

test.each([
  ['3.8316', false],
  ['3.831601', true],
  ['3.6084', false],
  ['3.608399', true],
])('against a sell rate of 3.72, %s is far: %s', (rate, expected) => {
  const quote = findPairQuote(PAIR_RATES, 'ILS', 'USD');
  expect(isRateFarFromQuote({ rate, rateDirection: 'divide' }, quote)).toBe(expected);
});

test.each([
  ['USD', 'ILS', '3.4', null],
  ['USD', 'ILS', '37', { rate: '3.7', rateDirection: 'multiply' }],
  ['ILS', 'USD', '3.7', { rate: '3.7', rateDirection: 'divide' }],
  ['EUR', 'USD', '0.9', { rate: '1.1111', rateDirection: 'multiply' }],
  ['USD', 'JOD', '37', null],
  ['USD', 'ILS', '', null],
])('%s/%s at "%s" conflicts with the snapshot rate %j', (base, quote, buyRate, expected) => {
  const snapshot = { base: 'USD', quotes: { ILS: '3.7', EUR: '0.9' }, quoteDirections: {} };

  expect(findConflictingRate(snapshot, { base, quote, buyRate })).toEqual(expected);
});
