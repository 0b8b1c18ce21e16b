import { convertToWesternDigits } from '~/shared/lib';

// Diacritics, harakat and niqqud; direction marks and joiners; tatweel.
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640]/gu;

/** Letters and quotes that people type interchangeably, and Hebrew final forms. */
const BASE_CHARACTERS: Record<string, string> = {
  '\u0671': '\u0627', // alef wasla → alef
  '\u0629': '\u0647', // ta marbuta → ha
  '\u0649': '\u064A', // alef maqsura → ya
  '\u06CC': '\u064A', // Persian ya → ya
  '\u06A9': '\u0643', // Persian kaf → kaf
  '\u05DA': '\u05DB', // final kaf
  '\u05DD': '\u05DE', // final mem
  '\u05DF': '\u05E0', // final nun
  '\u05E3': '\u05E4', // final pe
  '\u05E5': '\u05E6', // final tsadi
  '\u05F3': "'", // geresh
  '\u2018': "'",
  '\u2019': "'",
  '\u05F4': '"', // gershayim
  '\u201C': '"',
  '\u201D': '"',
  '\u03A3': '\u03C3', // sigma, which toLowerCase would convert by its position in the word
};
const CHARACTER_VARIANTS = new RegExp(`[${Object.keys(BASE_CHARACTERS).join('')}]`, 'g');

/** The server has the same normalization. Both run test/cases/search.json. */
export function normalizeSearchText(text: string): string {
  return convertToWesternDigits(text)
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(CHARACTER_VARIANTS, (character) => BASE_CHARACTERS[character] ?? character)
    .toLowerCase();
}

/** Returns a predicate that is true for normalized text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}
