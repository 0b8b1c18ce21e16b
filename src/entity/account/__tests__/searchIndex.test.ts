import { addToSearchIndex, buildSearchText, searchAccountIds } from '../lib/searchIndex';

const ACCOUNTS = [
  { id: 'ziad', name: 'Ziad Amal', phone: '0529876543', archived: false },
  { id: 'amal', name: 'amal Haddad', phone: '(050) 123-4567', idNumber: 'P-771', archived: false },
  { id: 'closed', name: 'Amal Trading', archived: true },
];
const searchIndex = addToSearchIndex(
  [],
  ACCOUNTS.map((account) => ({ ...account, searchText: buildSearchText(account) }))
);

test.each([
  ['a name, sorted whatever the letter case', 'AMAL', ['amal', 'ziad']],
  ['an ID number', 'p-771', ['amal']],
  ['a phone that is stored with punctuation', '0501234567', ['amal']],
  ['a phone that is typed with punctuation', '(052) 987-6543', ['ziad']],
  ['a name and a phone together', 'amal ٠٥٢', ['ziad']],
  ['nothing for punctuation that no account has', '.', []],
])('finds %s', (_, query, expectedIds) => {
  expect(searchAccountIds(searchIndex, query, false)).toEqual(expectedIds);
});

test('archived accounts are searched separately', () => {
  expect(searchAccountIds(searchIndex, 'amal', true)).toEqual(['closed']);
});
