// Hermes has no Intl.PluralRules, without which i18next applies English plurals to Arabic.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { DeviceAdapters } from '~/shared/device';
import {
  DEFAULT_LANGUAGE,
  getLanguageDirection,
  isLanguage,
  type Language,
  LANGUAGE_STORAGE_KEY,
} from './languages';
import * as ar from './locales/ar';
import * as en from './locales/en';
import * as he from './locales/he';

async function loadLanguage(device: DeviceAdapters): Promise<Language> {
  const storedCode = await device.keyValueStorage
    .getItem(LANGUAGE_STORAGE_KEY)
    .catch((error: unknown) => device.crashReports.reportError(error));
  const phoneCodes = device.localization.getLanguageCodes();
  return [storedCode, ...phoneCodes].find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Creates an instance in the stored language, else the phone's, and applies its direction. */
export async function createI18n(device: DeviceAdapters): Promise<I18n> {
  const language = await loadLanguage(device);
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    ns: Object.keys(en),
    resources: { en, ar, he },
    // React escapes text itself. Code that builds HTML must escape the translated string.
    interpolation: { escapeValue: false },
  });
  // This writes to storage, and a full disk must not keep the app on its splash screen.
  await device.localization
    .applyLayoutDirection(getLanguageDirection(language))
    .catch(device.crashReports.reportError);
  return i18n;
}
