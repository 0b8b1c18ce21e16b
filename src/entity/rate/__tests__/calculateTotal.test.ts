import { getExponent } from '~test/support/currencies';
import { calculateTotal } from '../lib/calculateTotal';

const SNAPSHOT = {
  base: 'ILS',
  quotes: { USD: '3.70', JOD: '5.20' },
  quoteDirections: { USD: 'divide', JOD: 'divide' },
};

function getTotal(amounts, mainCurrency, snapshot = SNAPSHOT) {
  const balances = Object.entries(amounts).map(([currency, amountMinor]) => ({
    currency,
    amountMinor,
  }));
  return calculateTotal(balances, mainCurrency, snapshot, getExponent);
}

test('1,000,000 USD totals 3,700,000.00 ILS', () => {
  expect(getTotal({ USD: 100_000_000 }, 'ILS').totalMinor).toBe(370_000_000n);
});

test('1,000,000 USD totals 711,538.462 JOD through the cross rate', () => {
  expect(getTotal({ USD: 100_000_000 }, 'JOD').totalMinor).toBe(711_538_462n);
});

test('a total above 2^53 keeps every digit', () => {
  expect(getTotal({ USD: 8_999_999_999_999_990n }, 'ILS').totalMinor).toBe(33_299_999_999_999_963n);
});

test('the sum is rounded once, not per balance', () => {
  const snapshot = { base: 'USD', quotes: { EUR: '2.5', GBP: '2.5' }, quoteDirections: {} };
  expect(getTotal({ EUR: 1, GBP: 1 }, 'USD', snapshot).totalMinor).toBe(1n);
});

test.each([
  [5, 19n],
  [-5, -19n],
])('a tie rounds away from zero: %i cents', (amountMinor, expectedMinor) => {
  expect(getTotal({ USD: amountMinor }, 'ILS').totalMinor).toBe(expectedMinor);
});

test('a currency without a quote is omitted and reported', () => {
  expect(getTotal({ ILS: 500, EUR: 10_000 }, 'ILS')).toEqual({
    totalMinor: 500n,
    missingCurrencies: ['EUR'],
    isConverted: false,
  });
});

test('a zero balance needs no quote', () => {
  expect(getTotal({ EUR: 0 }, 'ILS')).toMatchObject({ totalMinor: 0n, missingCurrencies: [] });
});

test('the total is unknown, not zero, if the main currency has no quote', () => {
  expect(getTotal({ USD: 100 }, 'EUR')).toMatchObject({
    totalMinor: null,
    missingCurrencies: ['USD'],
  });
});
