import type { ApiSchemas } from '~/shared/api';
import { createSearchMatcher, normalizeSearchText } from '~/shared/search';
import type { SearchIndexEntry } from '../model/account';

type SearchableFields = Pick<ApiSchemas['NewAccount'], 'name' | 'phone' | 'idNumber'>;

const PHONE_PUNCTUATION = /[\s().+-]/g;
const DIGITS_ONLY = /^\d+$/;

/** Starts with the name, so it is also the sort key. A phone matches with or without punctuation. */
export function buildSearchText({ name, phone, idNumber }: SearchableFields): string {
  const parts = new Set([name, phone, phone?.replace(PHONE_PUNCTUATION, ''), idNumber]);
  return normalizeSearchText([...parts].filter(Boolean).join('\n'));
}

function compareEntries(left: SearchIndexEntry, right: SearchIndexEntry): number {
  if (left.searchText === right.searchText) return left.id < right.id ? -1 : 1;
  return left.searchText < right.searchText ? -1 : 1;
}

/** Merges, because Hermes takes O(n log n) even to sort an almost sorted array. */
export function addToSearchIndex(
  searchIndex: readonly SearchIndexEntry[],
  entries: SearchIndexEntry[]
): readonly SearchIndexEntry[] {
  if (entries.length === 0) return searchIndex;

  const newEntries = [...entries].sort(compareEntries);
  const merged: SearchIndexEntry[] = [];
  let mergedCount = 0;
  for (const entry of searchIndex) {
    let newEntry = newEntries[mergedCount];
    while (newEntry && compareEntries(newEntry, entry) < 0) {
      merged.push(newEntry);
      mergedCount += 1;
      newEntry = newEntries[mergedCount];
    }
    merged.push(entry);
  }
  return merged.concat(newEntries.slice(mergedCount));
}

function createAccountMatcher(query: string): (searchText: string) => boolean {
  const matchesWords = createSearchMatcher(query);
  const phoneDigits = normalizeSearchText(query).replace(PHONE_PUNCTUATION, '');
  if (phoneDigits === query || !DIGITS_ONLY.test(phoneDigits)) return matchesWords;
  return (searchText) => searchText.includes(phoneDigits) || matchesWords(searchText);
}

export function searchAccountIds(
  searchIndex: readonly SearchIndexEntry[],
  query: string,
  archived: boolean
): string[] {
  const matchesQuery = createAccountMatcher(query);
  return searchIndex
    .filter((entry) => entry.archived === archived && matchesQuery(entry.searchText))
    .map((entry) => entry.id);
}
