import { I18nextProvider } from 'react-i18next';
import { DeviceContext } from '~/shared/device';
import { createI18n } from '..';

/** The adapters that translation uses, on a phone set to `languageCodes`. */
export function createLocalizedDevice(...languageCodes) {
  const storedValues = new Map();
  return {
    keyValueStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => storedValues.set(key, value),
    },
    localization: {
      getLanguageCodes: () => languageCodes,
      applyLayoutDirection: jest.fn().mockResolvedValue(undefined),
    },
    crashReports: { reportError: jest.fn() },
  };
}

export async function createI18nWrapper(device) {
  const i18n = await createI18n(device);
  return function I18nWrapper({ children }) {
    return (
      <DeviceContext value={device}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </DeviceContext>
    );
  };
}
