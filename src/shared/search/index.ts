export { createSearchMatcher, normalizeSearchText } from './searchText';
