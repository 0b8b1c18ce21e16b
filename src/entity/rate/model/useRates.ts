import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type ApiSchemas, OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import { useApi } from '~/shared/session';
import { getRates, saveRates } from '../api/rates';
import type { RateSnapshot } from './rate';

const QUERY_KEY = ['rates'];

export function useRates(): UseQueryResult<RateSnapshot> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => getRates(api), ...OFFLINE_QUERY_OPTIONS });
}

export function useSaveRates(): UseMutationResult<
  RateSnapshot,
  Error,
  ApiSchemas['NewRateSnapshot']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (snapshot) => saveRates(api, snapshot),
    onSuccess: (snapshot) => queryClient.setQueryData(QUERY_KEY, snapshot),
  });
}
