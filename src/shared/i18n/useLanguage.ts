import { useTranslation } from 'react-i18next';
import { type LayoutDirection, useDevice } from '~/shared/device';
import {
  DEFAULT_LANGUAGE,
  getLanguageDirection,
  isLanguage,
  type Language,
  LANGUAGE_STORAGE_KEY,
} from './languages';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return isLanguage(i18n.language) ? i18n.language : DEFAULT_LANGUAGE;
}

export function useLayoutDirection(): LayoutDirection {
  return getLanguageDirection(useLanguage());
}

/** The returned function reloads the app if `language` has the other layout direction. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const { i18n } = useTranslation();
  const device = useDevice();

  return async (language) => {
    await device.keyValueStorage.setItem(LANGUAGE_STORAGE_KEY, language);
    await i18n.changeLanguage(language);
    await device.localization.applyLayoutDirection(getLanguageDirection(language));
  };
}
