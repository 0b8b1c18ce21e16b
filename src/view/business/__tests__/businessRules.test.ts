import { TIME_ZONES } from '~/entity/business';
import { isTimeZoneSupported } from '~/shared/date';
import { createSearchMatcher } from '~/shared/search';
import { createFakePhone } from '~test/support';
import { getSetupDefaults } from '../lib/getSetupDefaults';
import { parseFixedCommission, parsePercentCommission } from '../lib/parseCommissionValue';
import { buildCurrencyOptions, buildTimeZoneOptions } from '../lib/selectOptions';

test.each([
  { currencyCode: null, timeZone: null },
  { currencyCode: 'XXX', timeZone: 'GMT+03:00' },
])('setup falls back to USD and UTC on a phone that reports %j', (phoneOptions) => {
  const { localization } = createFakePhone(phoneOptions).launchDevice();

  expect(getSetupDefaults(localization, ['EUR', 'USD'])).toEqual({
    name: '',
    mainCurrency: 'USD',
    currencies: ['USD', 'EUR'],
    timeZone: 'UTC',
  });
});

test('pinned and common currencies are listed first', () => {
  const options = buildCurrencyOptions(['AFN', 'USD', 'ZAR'], ['ZAR'], 'en');

  expect(options.map(({ value }) => value)).toEqual(['ZAR', 'USD', 'AFN']);
});

describe('time zones', () => {
  test.each(['amman', 'Jordan', 'الاردن', 'ירדן'])('a search for %s finds Amman', (query) => {
    const matchesQuery = createSearchMatcher(query);

    const matches = buildTimeZoneOptions('UTC', 'en').filter((option) =>
      matchesQuery(option.searchText!)
    );

    expect(matches).toMatchObject([{ value: 'Asia/Amman', label: 'Amman' }]);
  });

  test('a selected zone that is not bundled is listed first', () => {
    const selectedZone = 'America/Argentina/Buenos_Aires';
    expect(TIME_ZONES).not.toContain(selectedZone);

    expect(buildTimeZoneOptions(selectedZone, 'en')[0]).toMatchObject({
      value: selectedZone,
      label: 'Buenos Aires',
    });
  });

  test.each([
    ['Asia/Amman', true],
    ['Asia/Unknown', false],
  ])('support for %s is %s', (timeZone, expected) => {
    expect(isTimeZoneSupported(timeZone)).toBe(expected);
  });
});

describe('default commissions', () => {
  test.each([
    ['1,5', { decimal: '1.5' }],
    ['100', { decimal: '100' }],
    ['100.000001', { error: 'invalid_percent' }],
    ['0', { error: 'invalid_percent' }],
    ['', { error: 'invalid_percent' }],
    ['0.1234567', { error: 'too_many_decimals' }],
  ])('the percentage %j gives %j', (text, expected) => {
    expect(parsePercentCommission(text)).toEqual(expected);
  });

  test.each([
    ['2.5', 3, { decimal: '2.500' }],
    ['2.5', 0, { error: 'too_many_decimals' }],
    ['0', 2, { error: 'invalid_amount' }],
  ])('the amount %j with exponent %i gives %j', (text, exponent, expected) => {
    expect(parseFixedCommission(text, exponent)).toEqual(expected);
  });
});
