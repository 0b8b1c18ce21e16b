import type { Transaction } from '~/entity/transaction';
import { mergeTransactions } from '../lib/mergeTransactions';

function buildTransaction(sequenceNumber: number, fields: Partial<Transaction> = {}) {
  const id = String(sequenceNumber);
  return { id, sequenceNumber, postingDate: '2026-07-02', ...fields } as Transaction;
}

function buildPages(items: Transaction[], { hasMore = false } = {}) {
  return [{ items, hasMore, nextCursor: null }];
}

test('a cached transaction is ordered by posting date, then by number', () => {
  const pages = buildPages([buildTransaction(2), buildTransaction(1)]);
  const cached = [buildTransaction(3), buildTransaction(4, { postingDate: '2026-07-01' })];

  expect(mergeTransactions(pages, cached).map(({ id }) => id)).toEqual(['3', '2', '1', '4']);
});

test('the fetched copy replaces the cached one', () => {
  const voided = buildTransaction(1, { status: 'voided' });

  expect(mergeTransactions(buildPages([voided]), [buildTransaction(1)])).toEqual([voided]);
});

test('a cached transaction of a later page is left to that page', () => {
  const pages = buildPages([buildTransaction(9)], { hasMore: true });

  expect(mergeTransactions(pages, [buildTransaction(1)])).toEqual([buildTransaction(9)]);
});
