import { buildTransactionDraft, type DraftFields } from '~test/support/drafts';
import { createTransactionMatcher } from '../lib/createTransactionMatcher';
import { convertOutboxItem, type DisplayedTransaction } from '../model/displayedTransaction';
import type { TransactionFilters } from '../model/transaction';

function buildTransaction(fields: DraftFields = {}) {
  return convertOutboxItem({
    ...buildTransactionDraft({ id: 'amal', name: 'Amal Haddad' }, fields),
    createdAt: '2026-06-30T21:30:00Z',
    authorId: 'tala',
    authorName: 'Tala Teller',
    failure: null,
  });
}

function isMatch(transaction: DisplayedTransaction, filters: TransactionFilters) {
  return createTransactionMatcher(filters, 'Asia/Jerusalem')(transaction);
}

test('every filter must match', () => {
  const deposit = buildTransaction();
  expect(isMatch(deposit, { type: 'deposit', staffId: 'tala' })).toBe(true);
  expect(isMatch(deposit, { type: 'deposit', staffId: 'omar' })).toBe(false);
  expect(isMatch(deposit, { type: 'exchange', staffId: 'tala' })).toBe(false);
});

test('the currency matches either side of an exchange', () => {
  const exchange = buildTransaction({ type: 'exchange', toCurrency: 'EUR', rate: '0.9' });
  const matches = ['USD', 'EUR', 'ILS'].filter((currency) => isMatch(exchange, { currency }));
  expect(matches).toEqual(['USD', 'EUR']);
});

test('the account matches either side of a transfer', () => {
  const transfer = buildTransaction({ toAccount: { id: 'dana', name: 'Dana Levi' } });
  const matches = ['amal', 'dana', 'noor'].filter((accountId) => isMatch(transfer, { accountId }));
  expect(matches).toEqual(['amal', 'dana']);
});

test('an unsaved transaction is dated in the time zone of the business', () => {
  const deposit = buildTransaction({ occurredAt: '2026-06-30T21:30:00Z' });
  expect(isMatch(deposit, { startDate: '2026-07-01', endDate: '2026-07-01' })).toBe(true);
  expect(isMatch(deposit, { endDate: '2026-06-30' })).toBe(false);
});

test('each search word may be in the memo or in either name', () => {
  const transfer = buildTransaction({ toAccount: { id: 'ahmad', name: 'أحمد' }, memo: 'Rent' });
  expect(isMatch(transfer, { search: 'rent haddad احمد' })).toBe(true);
  expect(isMatch(transfer, { search: 'rent salary' })).toBe(false);
});

test.each([
  ['42', true],
  ['#42', true],
  ['٤٢', true],
  ['4', false],
])('the search "%s" matches number 42: %s', (search, expected) => {
  expect(isMatch({ ...buildTransaction(), sequenceNumber: 42 }, { search })).toBe(expected);
});
