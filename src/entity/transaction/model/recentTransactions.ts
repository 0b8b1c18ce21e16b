import type { QueryClient } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import type { Transaction } from './transaction';
import { transactionKeys } from './transactionKeys';

const MAX_RECENT_COUNT = 2_500;
const STORED_RECENT_COUNT = 100;
const NO_PAGES: Transaction[][] = [];

/** Paged like a list, because only a list's first page is written to storage. */
interface RecentTransactions {
  pages: Transaction[][];
  pageParams: [];
}

/** Returns the transactions that this phone wrote most recently, newest first. */
export function getRecentTransactionPages(queryClient: QueryClient): Transaction[][] {
  return queryClient.getQueryData<RecentTransactions>(transactionKeys.recent)?.pages ?? NO_PAGES;
}

/**
 * Remembers a transaction that this phone has just written. Lists show it from here between its
 * removal from the outbox and their next fetch.
 */
export function cacheSavedTransaction(queryClient: QueryClient, transaction: Transaction): void {
  const transactions = [transaction].concat(
    ...getRecentTransactionPages(queryClient).map((page) =>
      page.filter(({ id }) => id !== transaction.id)
    )
  );
  const options = queryClient.defaultQueryOptions({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: transactionKeys.recent,
    // Sharing would compare every shifted transaction field by field.
    structuralSharing: false,
  });
  // `setQueryData` takes no options, and a query that was restored from storage has lost its own.
  queryClient.getQueryCache().build(queryClient, options).setOptions(options);
  queryClient.setQueryData<RecentTransactions>(transactionKeys.recent, {
    pages: [
      transactions.slice(0, STORED_RECENT_COUNT),
      transactions.slice(STORED_RECENT_COUNT, MAX_RECENT_COUNT),
    ],
    pageParams: [],
  });
}
