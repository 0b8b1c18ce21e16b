import { getExponent } from '~test/support/currencies';
import { parseFormValues } from '../parseFormValues';
import { buildValues } from './buildValues';

test('a deposit leaves out the fields of an exchange and a transfer', () => {
  expect(parseFormValues(buildValues({ memo: ' Rent ' }), getExponent)).toEqual({
    fields: {
      type: 'deposit',
      accountId: 'amal',
      currency: 'USD',
      amountMinor: 10_000,
      commissionType: 'none',
      commissionValue: '0',
      memo: 'Rent',
    },
    breakdown: { commissionMinor: 0, netMinor: 10_000, toAmountMinor: null },
  });
});

test('every empty number is reported at once', () => {
  const values = buildValues({ type: 'exchange', amount: '', rate: '', commissionType: 'fixed' });

  expect(parseFormValues(values, getExponent)).toEqual({
    issues: ['amount', 'rate', 'commissionValue'].map((field) => ({ field, code: 'required' })),
  });
});

test.each([
  [{ amount: '0' }, 'amount', 'invalid_amount'],
  [{ amount: '1e5' }, 'amount', 'invalid_amount'],
  [{ amount: '1.250.50' }, 'amount', 'thousands_separator'],
  [{ amount: '1.5', currency: 'JPY' }, 'amount', 'too_many_decimals'],
  [{ commissionType: 'percent', commissionValue: '101' }, 'commissionValue', 'invalid_commission'],
  [{ commissionType: 'fixed', commissionValue: '1.005' }, 'commissionValue', 'too_many_decimals'],
  [
    { commissionType: 'fixed', commissionValue: '100' },
    'commissionValue',
    'commission_exceeds_amount',
  ],
  [{ type: 'exchange', rate: '0' }, 'rate', 'invalid_rate'],
  [{ type: 'exchange', rate: '0.0000112' }, 'rate', 'too_many_decimals'],
  [{ type: 'exchange', amount: '0.01', rate: '0.1' }, 'amount', 'invalid_converted_amount'],
] as const)('%j is reported on %s as %s', (values, field, code) => {
  expect(parseFormValues(buildValues(values), getExponent)).toMatchObject({
    issues: [{ field, code }],
  });
});
