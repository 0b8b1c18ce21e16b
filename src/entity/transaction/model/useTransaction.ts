import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '~/shared/session';
import { getTransaction } from '../api/getTransaction';
import type { Transaction } from './transaction';
import { getCachedTransactions } from './transactionCache';
import { transactionKeys } from './transactionKeys';

/** Starts from a cached list's copy, so offline the result has both `data` and `error`. */
export function useTransaction(id: string | null | undefined): UseQueryResult<Transaction> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: transactionKeys.getDetailKey(id ?? ''),
    queryFn: id ? () => getTransaction(api, id) : skipToken,
    initialData: () =>
      id ? getCachedTransactions(queryClient).find((cached) => cached.id === id) : undefined,
    initialDataUpdatedAt: 0,
  });
}
