import type { LayoutDirection } from '~/shared/device';

export const LANGUAGES = ['en', 'ar', 'he'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';
export const LANGUAGE_STORAGE_KEY = 'settings/language';

/** Endonyms, so that users can find their language in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  he: 'עברית',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function getLanguageDirection(language: Language): LayoutDirection {
  return language === 'en' ? 'ltr' : 'rtl';
}
