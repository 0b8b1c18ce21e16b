import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Transaction, TransactionFilters, TransactionPage } from './transaction';
import { transactionKeys } from './transactionKeys';

type CachedList = InfiniteData<TransactionPage> | undefined;

// A long outbox would otherwise grow the first page without bound before the next refetch.
const MAX_FIRST_PAGE_LENGTH = 100;

function prependTransaction(list: CachedList, transaction: Transaction): CachedList {
  const [firstPage, ...laterPages] = list?.pages ?? [];
  if (!list || !firstPage || firstPage.items.length >= MAX_FIRST_PAGE_LENGTH) return undefined;
  if (list.pages.some((page) => page.items.some(({ id }) => id === transaction.id)))
    return undefined;
  return {
    ...list,
    pages: [{ ...firstPage, items: [transaction, ...firstPage.items] }, ...laterPages],
  };
}

/** Adds a transaction that is leaving the outbox to the cached lists, so its row never vanishes. */
export function cacheSavedTransaction(queryClient: QueryClient, transaction: Transaction): void {
  const { id, clientId, accountId, toAccountId } = transaction;
  queryClient.setQueryData(transactionKeys.getDetailKey(id), transaction);
  queryClient.setQueryData(transactionKeys.getClientIdKey(clientId), transaction);

  const listFilters: TransactionFilters[] = [{}, { accountId }];
  if (toAccountId) listFilters.push({ accountId: toAccountId });
  for (const filters of listFilters) {
    queryClient.setQueryData<CachedList>(transactionKeys.getListKey(filters), (list) =>
      prependTransaction(list, transaction)
    );
  }
}
