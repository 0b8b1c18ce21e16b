import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { localization } from '../localization';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'iw', currencyCode: 'ILS' },
    { languageCode: null },
    { languageCode: 'ar' },
  ],
  getCalendars: () => [{ timeZone: 'Asia/Jerusalem' }],
}));

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
  await AsyncStorage.clear();
});

test('lists languages by their current ISO 639 codes', () => {
  expect(localization.getLanguageCodes()).toEqual(['he', 'ar']);
});

test("reads the phone's time zone and currency", () => {
  expect([localization.getTimeZone(), localization.getCurrencyCode()]).toEqual([
    'Asia/Jerusalem',
    'ILS',
  ]);
});

describe('in a left-to-right layout', () => {
  test('forces right-to-left and reloads', async () => {
    await localization.applyLayoutDirection('rtl');

    expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('disallows right-to-left without a reload', async () => {
    await localization.applyLayoutDirection('ltr');

    expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('does not reload again if the reload left the direction unchanged', async () => {
    await localization.applyLayoutDirection('rtl');
    await localization.applyLayoutDirection('rtl');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('reloads again after the user has switched back', async () => {
    await localization.applyLayoutDirection('rtl');
    await localization.applyLayoutDirection('ltr');
    await localization.applyLayoutDirection('rtl');

    expect(reloadAppAsync).toHaveBeenCalledTimes(2);
  });
});
