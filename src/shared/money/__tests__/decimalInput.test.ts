import fc from 'fast-check';
import amountCases from '~test/cases/amount-input.json';
import { assertProperty } from '~test/support/assertProperty';
import { getExponent } from '~test/support/currencies';
import { formatAmountInput, normalizeDecimalInput, parseAmountInput, parseDecimalInput } from '..';

const amounts = fc.bigInt(1n, 10n ** 15n).map(Number);
const exponents = fc.constantFrom(0, 2, 3);

const typeText = (text) =>
  [...text].reduce((field, character) => normalizeDecimalInput(field + character), '');

test.each(amountCases)('amount case: $name', ({ text, currency, expectedMinor, expectedError }) => {
  expect(parseAmountInput(text, getExponent(currency))).toEqual({
    amountMinor: expectedMinor,
    error: expectedError,
  });
});

test('an amount typed key by key with a decimal comma parses to itself', () => {
  assertProperty(
    fc.property(amounts, exponents, (amountMinor, exponent) => {
      const field = typeText(formatAmountInput(amountMinor, exponent).replace('.', ','));
      expect(parseAmountInput(field, exponent)).toEqual({ amountMinor });
    })
  );
});

test('the displayed field parses to the same result as the pasted text', () => {
  const texts = fc.string({ unit: fc.constantFrom('1', '0', '250', '٣', ',', '.', ' ', '٬', '٫') });
  assertProperty(
    fc.property(texts, exponents, (text, exponent) => {
      expect(parseAmountInput(normalizeDecimalInput(text), exponent)).toEqual(
        parseAmountInput(text, exponent)
      );
    })
  );
});

test('typed grouping is accepted only if the currency cannot have three decimals', () => {
  expect(parseAmountInput(typeText('1,250,500'), 2)).toEqual({ amountMinor: 125_050_000 });
  expect(parseAmountInput(typeText('1,250,500'), 3)).toEqual({ error: 'invalid_amount' });
});

test('a rate keeps the decimals as typed', () => {
  expect(parseDecimalInput('03,70', 6)).toEqual({ decimal: '3.70' });
});
