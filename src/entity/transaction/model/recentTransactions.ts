import {
  type InfiniteData,
  type QueryClient,
  queryOptions,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import type { Transaction } from './transaction';
import { transactionKeys } from './transactionKeys';

const MAX_RECENT_COUNT = 2_500;
const STORED_RECENT_COUNT = 100;

const RECENT_QUERY = queryOptions<InfiniteData<Transaction[]>>({
  ...OFFLINE_QUERY_OPTIONS,
  queryKey: transactionKeys.recent,
  queryFn: skipToken,
  structuralSharing: false,
});

export function getRecentTransactions(queryClient: QueryClient): Transaction[] {
  return queryClient.getQueryData(RECENT_QUERY.queryKey)?.pages.flat() ?? [];
}

/**
 * Remembers a transaction that this phone has just written. Lists show it from here between its
 * removal from the outbox and their next fetch.
 */
export function cacheSavedTransaction(queryClient: QueryClient, transaction: Transaction): void {
  const others = getRecentTransactions(queryClient).filter(({ id }) => id !== transaction.id);
  const transactions = [transaction].concat(others);
  // Of paged data, only the first page is written to storage.
  const pages = [
    transactions.slice(0, STORED_RECENT_COUNT),
    transactions.slice(STORED_RECENT_COUNT, MAX_RECENT_COUNT),
  ];
  // `setQueryData` takes no options, and a query that was restored from storage has lost its own.
  const options = queryClient.defaultQueryOptions(RECENT_QUERY);
  queryClient.getQueryCache().build(queryClient, options).setOptions(options);
  queryClient.setQueryData(RECENT_QUERY.queryKey, { pages, pageParams: [] });
}

/** Returns the transactions that this phone wrote most recently, newest first. */
export function useRecentTransactions(): Transaction[] {
  const { data } = useQuery(RECENT_QUERY);
  return useMemo(() => data?.pages.flat() ?? [], [data]);
}
