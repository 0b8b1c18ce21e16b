import fc from 'fast-check';
import breakdownCases from '~test/cases/breakdown.json';
import { assertProperty } from '~test/support/assertProperty';
import { getExponent } from '~test/support/currencies';
import { calculateBreakdown } from '../calculateBreakdown';
import { getBalanceEffects } from '../getBalanceEffects';

test.each(breakdownCases)('breakdown case: $name', ({ input, expected, expectedError }) => {
  expect(calculateBreakdown(input, getExponent)).toEqual(
    expected ? { toAmountMinor: null, ...expected } : { error: expectedError }
  );
});

test('a transfer lowers the sum of both balances by exactly its commission', () => {
  const transfers = fc.record({
    type: fc.constant('transfer'),
    currency: fc.constantFrom('JPY', 'USD', 'KWD'),
    amountMinor: fc.bigInt(1n, 10n ** 15n).map(Number),
    commissionType: fc.constant('percent'),
    commissionValue: fc.stringMatching(/^\d{1,2}\.\d{1,6}$/),
  });
  assertProperty(
    fc.property(transfers, (transfer) => {
      const breakdown = calculateBreakdown(transfer, getExponent);
      const accountIds = { accountId: 'sender', toAccountId: 'receiver' };
      const [debit, credit] = getBalanceEffects({ ...transfer, ...breakdown, ...accountIds });
      return debit.amountMinor + credit.amountMinor === -BigInt(breakdown.commissionMinor);
    })
  );
});
