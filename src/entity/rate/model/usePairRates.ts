import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { type ApiSchemas, OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import { useApi } from '~/shared/session';
import { getPairRates, savePairRates } from '../api/rates';
import { findPairQuote } from '../lib/pairQuote';
import type { PairQuote, PairRate } from './rate';

const QUERY_KEY = ['pair_rates'];

export function usePairRates(): UseQueryResult<PairRate[]> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getPairRates(api),
    ...OFFLINE_QUERY_OPTIONS,
  });
}

/** Returns the owner's rate for an exchange from `currency` to `toCurrency`, if there is one. */
export function usePairQuote(
  currency: string | null | undefined,
  toCurrency: string | null | undefined
): PairQuote | null {
  const { data: pairRates } = usePairRates();
  return useMemo(
    () => findPairQuote(pairRates ?? [], currency, toCurrency),
    [pairRates, currency, toCurrency]
  );
}

export function useSavePairRates(): UseMutationResult<
  PairRate[],
  Error,
  ApiSchemas['PairRatesRequest']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => savePairRates(api, request),
    onSuccess: (pairRates) => queryClient.setQueryData(QUERY_KEY, pairRates),
  });
}
