import { applySelection } from '../applySelection';
import { buildValues } from './buildValues';

const DEFAULTS = [
  { type: 'withdrawal', commissionType: 'fixed', commissionValue: '5', currency: 'USD' },
  { type: 'transfer', commissionType: 'percent', commissionValue: '1.5', currency: null },
] as const;
const NO_COMMISSION = { commissionType: 'none', commissionValue: '' } as const;
const FIXED_DEFAULT = { commissionType: 'fixed', commissionValue: '5' } as const;

test.each([{ currency: 'EUR' }, { toCurrency: 'EUR' }, { type: 'deposit' }] as const)(
  'the change %j clears the rate and its direction',
  (changes) => {
    const values = buildValues({ type: 'exchange', rateDirection: 'divide' });

    expect(applySelection(values, changes, [])).toMatchObject({
      rate: '',
      rateDirection: 'multiply',
    });
  }
);

test('choosing the current currency again changes nothing', () => {
  const values = buildValues({ type: 'exchange', commissionType: 'fixed', commissionValue: '2' });

  expect(applySelection(values, { currency: 'USD' }, DEFAULTS)).toEqual(values);
});

test('choosing the target currency as the source swaps the two', () => {
  const values = applySelection(buildValues({ type: 'exchange' }), { currency: 'ILS' }, []);

  expect(values).toMatchObject({ currency: 'ILS', toCurrency: 'USD', rate: '' });
});

test('a new currency empties a typed fixed commission', () => {
  const values = buildValues({ commissionType: 'fixed', commissionValue: '2' });

  expect(applySelection(values, { currency: 'JOD' }, DEFAULTS)).toMatchObject({
    commissionType: 'fixed',
    commissionValue: '',
  });
});

test('a new currency keeps a typed percentage', () => {
  const values = buildValues({ commissionType: 'percent', commissionValue: '2' });

  expect(applySelection(values, { currency: 'JOD' }, DEFAULTS).commissionValue).toBe('2');
});

test('a new currency keeps a waived commission', () => {
  const values = buildValues({ type: 'transfer', ...NO_COMMISSION });

  expect(applySelection(values, { currency: 'JOD' }, DEFAULTS)).toMatchObject(NO_COMMISSION);
});

test('a fixed default applies only while its currency is chosen', () => {
  const usdValues = buildValues({ type: 'withdrawal', ...FIXED_DEFAULT });
  const jodValues = applySelection(usdValues, { currency: 'JOD' }, DEFAULTS);

  expect(jodValues).toMatchObject(NO_COMMISSION);
  expect(applySelection(jodValues, { currency: 'USD' }, DEFAULTS)).toMatchObject(FIXED_DEFAULT);
});

test("a new type replaces a typed commission with that type's default", () => {
  const values = buildValues({ commissionType: 'fixed', commissionValue: '2' });

  expect(applySelection(values, { type: 'transfer' }, DEFAULTS)).toMatchObject({
    commissionType: 'percent',
    commissionValue: '1.5',
  });
});
