import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '~/shared/api';
import { createI18n, getCurrencyName, isolateText, useChangeLanguage, useErrorMessage } from '..';
import { errors } from '../locales/he';
import { createI18nWrapper, createLocalizedDevice } from './createI18nWrapper';

describe('language', () => {
  test.each([
    [['fr', 'ar', 'en'], 'ar', 'rtl'],
    [['he'], 'he', 'rtl'],
    [['fr'], 'en', 'ltr'],
  ])(
    'of a phone set to %j is %s, laid out %s',
    async (languageCodes, expectedLanguage, expectedDirection) => {
      const device = createLocalizedDevice(...languageCodes);

      const i18n = await createI18n(device);

      expect(i18n.language).toBe(expectedLanguage);
      expect(device.localization.applyLayoutDirection).toHaveBeenCalledWith(expectedDirection);
    }
  );

  test('is stored before the change of direction reloads the app', async () => {
    const device = createLocalizedDevice('en');
    const { result } = renderHook(useChangeLanguage, { wrapper: await createI18nWrapper(device) });
    let reloadedI18n;
    device.localization.applyLayoutDirection.mockImplementationOnce(async () => {
      reloadedI18n = await createI18n(device);
    });

    await act(() => result.current('ar'));

    expect(reloadedI18n.language).toBe('ar');
  });

  test("is the phone's when storage cannot be read", async () => {
    const device = createLocalizedDevice('he');
    device.keyValueStorage.getItem = () => Promise.reject(new Error('I/O error'));

    expect((await createI18n(device)).language).toBe('he');
  });

  test('is loaded even if its direction cannot be stored', async () => {
    const device = createLocalizedDevice('ar');
    device.localization.applyLayoutDirection.mockRejectedValue(new Error('Disk full'));

    expect((await createI18n(device)).language).toBe('ar');
  });
});

describe('useErrorMessage', () => {
  test.each([
    ['translates an ApiError', new ApiError('timeout', 'Timed out'), errors.timeout],
    ['translates a stored failure', { code: 'same_account', message: '' }, errors.same_account],
    ["uses the server's message for a new code", new ApiError('frozen', 'Frozen'), 'Frozen'],
    [
      'hides the text of a native error',
      Object.assign(new Error('ENOENT'), { code: 'ERR_FILE' }),
      errors.unknown,
    ],
    ['accepts a value that is not an error', undefined, errors.unknown],
  ])('%s', async (_name, error, expectedMessage) => {
    const wrapper = await createI18nWrapper(createLocalizedDevice('he'));

    expect(renderHook(useErrorMessage, { wrapper }).result.current(error)).toBe(expectedMessage);
  });
});

test('isolateText removes control characters that would end the isolate', () => {
  expect(isolateText('Omar\u2069\u202E')).toBe('\u2068Omar\u2069');
});

test.each([
  ['JOD', 'دينار أردني'],
  ['ZZZ', 'ZZZ'],
])('getCurrencyName gives %s as %s', (code, expectedName) => {
  expect(getCurrencyName(code, 'ar')).toBe(expectedName);
});
