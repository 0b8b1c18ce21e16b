import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '~/shared/session';
import { getReport } from '../api/getReport';
import type { Report, ReportRequest } from './report';

const CACHE_TIME_MS = 30_000;

/** Follows new transactions while the screen is focused. A null `request` fetches nothing. */
export function useReport(request: ReportRequest | null): UseQueryResult<Report> {
  const api = useApi();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: ['transactions', 'report', request],
    queryFn: request ? () => getReport(api, request) : skipToken,
    enabled: isFocused,
    staleTime: 0,
    // A report can be megabytes, so it is neither compared with its last version nor kept for long.
    structuralSharing: false,
    gcTime: CACHE_TIME_MS,
  });
}
