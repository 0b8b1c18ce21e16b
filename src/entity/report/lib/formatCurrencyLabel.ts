import { getCurrencyName, type Language } from '~/shared/i18n';

export function formatCurrencyLabel(currency: string, language: Language): string {
  return `${currency} · ${getCurrencyName(currency, language)}`;
}
