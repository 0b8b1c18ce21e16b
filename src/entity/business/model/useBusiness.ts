import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient, ApiSchemas } from '~/shared/api';
import { useApi, useSession } from '~/shared/session';
import {
  createBusiness,
  getCurrencyCodes,
  type SetupOutcome,
  updateBusiness,
} from '../api/business';

/** For business setup. Afterwards the profile holds the currencies. */
export function useCurrencyCodes(api: ApiClient): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['currencies'],
    queryFn: () => getCurrencyCodes(api),
    gcTime: Infinity,
  });
}

/** Success changes the session's status, so `onSuccess` runs after the caller has unmounted. */
export function useCreateBusiness(
  api: ApiClient,
  onSuccess: (outcome: SetupOutcome) => void
): UseMutationResult<SetupOutcome, Error, ApiSchemas['NewBusiness']> {
  const { refreshProfile } = useSession();
  return useMutation({
    mutationFn: async (business) => {
      const outcome = await createBusiness(api, business);
      await refreshProfile();
      return outcome;
    },
    onSuccess,
  });
}

export function useUpdateBusiness(): UseMutationResult<void, Error, ApiSchemas['BusinessPatch']> {
  const api = useApi();
  const { refreshProfile } = useSession();
  return useMutation({ mutationFn: (patch) => updateBusiness(api, patch).then(refreshProfile) });
}
