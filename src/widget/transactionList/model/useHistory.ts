import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useThrottledOutboxState } from '~/entity/outbox';
import {
  convertOutboxItem,
  createTransactionMatcher,
  getCachedTransactions,
  getRecentTransactionPages,
  type TransactionFilters,
  type TransactionPagesQuery,
  useTransactionPages,
} from '~/entity/transaction';
import { useProfile } from '~/shared/session';
import { buildHistoryItems, type HistoryItem } from '../lib/buildHistoryItems';
import { mergeTransactions } from '../lib/mergeTransactions';

interface History {
  items: HistoryItem[];
  query: TransactionPagesQuery;
}

/** Combines the outbox, the transactions that have just left it, and the server's pages. */
export function useHistory(filters: TransactionFilters): History {
  const { search, type, currency, staffId, accountId, startDate, endDate } = filters;
  const { timeZone } = useProfile().business;
  const isMatch = useMemo(
    () =>
      createTransactionMatcher(
        { search, type, currency, staffId, accountId, startDate, endDate },
        timeZone
      ),
    [search, type, currency, staffId, accountId, startDate, endDate, timeZone]
  );

  const queryClient = useQueryClient();
  const outboxItems = useThrottledOutboxState((state) => state.items);
  // A transaction is cached just before its item leaves the outbox, so one render reads both.
  const recentPages = useThrottledOutboxState(() => getRecentTransactionPages(queryClient));
  const query = useTransactionPages(filters);
  const { data, isPending } = query;

  const items = useMemo(() => {
    const unsent = outboxItems
      .filter((item) => item.kind !== 'account')
      .map(convertOutboxItem)
      .filter(isMatch)
      .reverse();
    // Until the server answers, and offline, the other cached lists supply the matches.
    const cached = data ? recentPages.flat() : getCachedTransactions(queryClient);
    const saved = mergeTransactions(data?.pages ?? [], cached.filter(isMatch));
    const historyItems = buildHistoryItems(unsent, saved);
    if (isPending) historyItems.push({ kind: 'spinner', key: 'spinner' });
    return historyItems;
  }, [data, isMatch, isPending, outboxItems, queryClient, recentPages]);

  return { items, query };
}
