import fc from 'fast-check';
import searchCases from '~test/cases/search.json';
import { assertProperty } from '~test/support/assertProperty';
import { createSearchMatcher, normalizeSearchText } from '../searchText';

const isMatch = (text, query) => createSearchMatcher(query)(normalizeSearchText(text));

test.each(searchCases)('search case: $name', ({ text, query, expectedMatch }) => {
  expect(isMatch(text, query)).toBe(expectedMatch);
});

test('a blank query matches every text', () => {
  expect(isMatch('Harbor Trading', '  ')).toBe(true);
});

test('every prefix of a text matches that text', () => {
  const graphemes = fc.array(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }));
  assertProperty(
    fc.property(graphemes, fc.nat(10), (characters, length) =>
      isMatch(characters.join(''), characters.slice(0, length).join(''))
    )
  );
});
