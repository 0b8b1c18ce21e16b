import { getTimeZoneCity, getTimeZoneSearchText, TIME_ZONES } from '~/entity/business';
import { getCurrencyName, type Language } from '~/shared/i18n';
import type { SelectOption } from '~/shared/ui';
import { normalizeSearchText } from '~/shared/search';

const COMMON_CURRENCIES = ['USD', 'EUR', 'ILS', 'JOD', 'GBP', 'SAR', 'AED', 'EGP', 'TRY'];
const COMMON_TIME_ZONES = [
  'Asia/Amman',
  'Asia/Baghdad',
  'Asia/Beirut',
  'Africa/Cairo',
  'Asia/Dubai',
  'Asia/Hebron',
  'Asia/Jerusalem',
  'Asia/Riyadh',
];

/** Lists `pinnedCodes`, then the commonly traded currencies, then the rest of `codes`. */
export function buildCurrencyOptions(
  codes: string[],
  pinnedCodes: string[],
  language: Language
): SelectOption[] {
  return [...new Set([...pinnedCodes, ...COMMON_CURRENCIES, ...codes])]
    .filter((code) => codes.includes(code))
    .map((code) => ({ value: code, label: code, description: getCurrencyName(code, language) }));
}

/** Lists `selectedZone`, then the common zones, then the rest by the name of their city. */
export function buildTimeZoneOptions(selectedZone: string, language: Language): SelectOption[] {
  // Normalized keys avoid localeCompare, which is a native call per comparison in Hermes.
  const sortedZones = TIME_ZONES.map((zone) => ({
    zone,
    sortKey: normalizeSearchText(getTimeZoneCity(zone, language)),
  }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ zone }) => zone);

  return [...new Set([selectedZone, ...COMMON_TIME_ZONES, ...sortedZones])].map((zone) => ({
    value: zone,
    label: getTimeZoneCity(zone, language),
    searchText: getTimeZoneSearchText(zone),
  }));
}
