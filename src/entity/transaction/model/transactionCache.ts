import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { cacheSavedTransaction, getRecentTransactionPages } from './recentTransactions';
import type { Transaction, TransactionPage } from './transaction';
import { transactionKeys } from './transactionKeys';

type CachedList = InfiniteData<TransactionPage>;

/** A saved transaction can only be voided or gain photos, so a later copy has a higher revision. */
function calculateRevision({ status, photoIds }: Transaction): number {
  return photoIds.length + (status === 'voided' ? 1 : 0);
}

/** Returns the latest copy of every saved transaction in a cached list, in no particular order. */
export function getCachedTransactions(queryClient: QueryClient): Transaction[] {
  const copies = queryClient
    .getQueriesData<CachedList>({ queryKey: transactionKeys.lists })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .concat(...getRecentTransactionPages(queryClient));

  const transactionsById = new Map<string, Transaction>();
  for (const copy of copies) {
    const other = transactionsById.get(copy.id);
    if (!other || calculateRevision(copy) > calculateRevision(other)) {
      transactionsById.set(copy.id, copy);
    }
  }
  return [...transactionsById.values()];
}

/** Replaces every cached copy of `transaction`, so that a change shows before the next fetch. */
export function replaceCachedTransaction(queryClient: QueryClient, transaction: Transaction): void {
  const { id, clientId } = transaction;
  cacheSavedTransaction(queryClient, transaction);
  queryClient.setQueryData(transactionKeys.getDetailKey(id), transaction);
  queryClient.setQueryData(transactionKeys.getClientIdKey(clientId), transaction);
  queryClient.setQueriesData<CachedList>({ queryKey: transactionKeys.lists }, (list) => {
    if (!list?.pages.some(({ items }) => items.some((item) => item.id === id))) return undefined;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === id ? transaction : item)),
    }));
    return { ...list, pages };
  });
  // Setting data marks a query as fresh, also one that was waiting to be fetched again.
  void queryClient.invalidateQueries({ queryKey: transactionKeys.all, refetchType: 'none' });
}
