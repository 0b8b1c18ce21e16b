export { isolateLtrText, isolateText } from './bidi';
export { createI18n } from './createI18n';
export { getCurrencyName } from './getCurrencyName';
export {
  getLanguageDirection,
  type Language,
  LANGUAGE_NAMES,
  LANGUAGE_OPTIONS,
  LANGUAGES,
} from './languages';
export { useErrorMessage } from './useErrorMessage';
export { useChangeLanguage, useLanguage, useLayoutDirection } from './useLanguage';
