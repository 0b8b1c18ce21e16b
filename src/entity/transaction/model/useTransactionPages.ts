import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import { useApi } from '~/shared/session';
import { getTransactions } from '../api/getTransactions';
import type { TransactionFilters, TransactionPage } from './transaction';
import { transactionKeys } from './transactionKeys';

export type TransactionPagesQuery = UseInfiniteQueryResult<InfiniteData<TransactionPage>>;

export function useTransactionPages(filters: TransactionFilters): TransactionPagesQuery {
  const api = useApi();
  const isHistory = Object.entries(filters).every(
    ([name, value]) => !value || name === 'accountId'
  );

  return useInfiniteQuery({
    // Only a few lists are stored, and searches would displace the accounts' histories.
    ...(isHistory && OFFLINE_QUERY_OPTIONS),
    queryKey: transactionKeys.getListKey(filters),
    queryFn: ({ pageParam }) => getTransactions(api, { ...filters, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.nextCursor : null),
  });
}
