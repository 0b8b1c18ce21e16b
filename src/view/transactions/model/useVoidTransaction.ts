import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useSyncWorker } from '~/entity/sync';
import { replaceCachedTransaction, voidTransaction } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';
import { useApi } from '~/shared/session';

export function useVoidTransaction(
  id: string,
  onVoided: () => void
): UseMutationResult<unknown, Error, ApiSchemas['VoidRequest']> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { requestSync } = useSyncWorker();

  return useMutation({
    mutationFn: (request: ApiSchemas['VoidRequest']) => voidTransaction(api, id, request),
    onSuccess({ transaction }) {
      onVoided();
      replaceCachedTransaction(queryClient, transaction);
    },
    // A refusal also syncs, since it may mean that the balances on this phone are out of date.
    onSettled: () => void requestSync(),
  });
}
