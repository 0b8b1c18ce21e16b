import fc from 'fast-check';
import { assertProperty } from '~test/support/assertProperty';
import { divideHalfUp, parseScaledDecimal } from '../decimal';

test('a quotient is within half a unit of the exact value', () => {
  assertProperty(
    fc.property(fc.bigInt(), fc.bigInt(1n, 10n ** 20n), (numerator, denominator) => {
      const doubledError = 2n * (divideHalfUp(numerator, denominator) * denominator - numerator);
      return -denominator <= doubledError && doubledError <= denominator;
    })
  );
});

test('a tie rounds away from zero', () => {
  expect([divideHalfUp(5n, 2n), divideHalfUp(-5n, 2n)].map(Number)).toEqual([3, -3]);
});

test.each(['', '.5', '5.', '-5', '1e2', '1,5', '0.123'])(
  '"%s" is no decimal of scale 2',
  (text) => {
    expect(parseScaledDecimal(text, 2)).toBeNull();
  }
);
