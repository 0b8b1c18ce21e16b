import type { Transaction, TransactionPage } from '~/entity/transaction';

/** The order of `GET /transactions`. */
function compareNewestFirst(left: Transaction, right: Transaction): number {
  if (left.postingDate === right.postingDate) return right.sequenceNumber - left.sequenceNumber;
  return left.postingDate < right.postingDate ? 1 : -1;
}

/**
 * Adds the `cached` transactions that the fetched `pages` lack. One that belongs on a page that is
 * not loaded yet is left to that page, so that the list has no gap.
 */
export function mergeTransactions(pages: TransactionPage[], cached: Transaction[]): Transaction[] {
  const fetched = pages.flatMap((page) => page.items);
  const fetchedIds = new Set(fetched.map(({ id }) => id));
  const boundary = pages.at(-1)?.hasMore ? fetched.at(-1) : undefined;
  const missing = cached.filter(
    (transaction) =>
      !fetchedIds.has(transaction.id) &&
      (!boundary || compareNewestFirst(transaction, boundary) < 0)
  );
  return missing.length === 0 ? fetched : missing.concat(fetched).sort(compareNewestFirst);
}
