import currencyNames from './currencyNames.json';
import type { Language } from './languages';

// Hermes has no Intl.DisplayNames, so the names are bundled.
const NAMES_BY_CODE: Record<string, Record<Language, string>> = currencyNames.names;

/** Returns `code` itself for a currency that has no bundled name. */
export function getCurrencyName(code: string, language: Language): string {
  return NAMES_BY_CODE[code]?.[language] ?? code;
}
