import type { Language } from '~/shared/i18n';
import { normalizeSearchText } from '~/shared/search';
import timeZoneNames from './timeZoneNames.json';

// Hermes has no Intl.supportedValuesOf, so the list is bundled. Its keys are CLDR's identifiers,
// such as Europe/Kiev, which are never renamed and which older phones therefore know too.
const CITIES: Record<string, Record<Language | 'country', string>> = timeZoneNames.cities;
const COUNTRY_NAMES: Record<string, string[]> = timeZoneNames.countries;

export const TIME_ZONES = [...Object.keys(CITIES), 'UTC'];

/** For a `timeZone` that is not bundled, returns the last part of its name. */
export function getTimeZoneCity(timeZone: string, language: Language): string {
  return CITIES[timeZone]?.[language] ?? timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Returns the normalized names of the zone, its city and its country, in every language. */
export function getTimeZoneSearchText(timeZone: string): string {
  const city = CITIES[timeZone];
  const names = city ? [city.en, city.ar, city.he, ...(COUNTRY_NAMES[city.country] ?? [])] : [];
  return normalizeSearchText([timeZone, ...names].join(' '));
}
