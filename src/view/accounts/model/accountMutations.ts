import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { type Account, deleteAccount, updateAccount } from '~/entity/account';
import type { DisplayedAccount } from '~/entity/balance';
import { useSyncWorker } from '~/entity/sync';
import type { ApiClient, ApiSchemas } from '~/shared/api';
import { useApi } from '~/shared/session';

type AccountMutation<Variables> = UseMutationResult<Account, Error, Variables>;

/** Only the sync worker stores accounts, so a write requests a sync instead of storing its result. */
function useAccountMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Account>
): AccountMutation<Variables> {
  const api = useApi();
  const { requestSync } = useSyncWorker();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSettled: () => void requestSync(),
  });
}

export function useUpdateAccount(id: string): AccountMutation<ApiSchemas['AccountPatch']> {
  return useAccountMutation((api, patch) => updateAccount(api, id, patch));
}

/** Archives an account that has transactions, and deletes any other. */
export function useRemoveAccount({ id, hasTransactions }: DisplayedAccount): AccountMutation<void> {
  return useAccountMutation((api) =>
    hasTransactions ? updateAccount(api, id, { archived: true }) : deleteAccount(api, id)
  );
}
