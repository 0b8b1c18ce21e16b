import { type QueryKey, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ApiClient } from '~/shared/api';
import { useApi } from '~/shared/session';
import { getReport } from '../api/getReport';
import type { Report, ReportRequest } from './report';

// A report can be megabytes, so it is neither compared with its last version nor kept for long.
const CACHE_OPTIONS = { structuralSharing: false, gcTime: 30_000 };

interface ReportQuery {
  queryKey: QueryKey;
  queryFn: typeof skipToken | (() => Promise<Report>);
}

export function buildReportQuery(api: ApiClient, request: ReportRequest | null): ReportQuery {
  return {
    ...CACHE_OPTIONS,
    queryKey: ['transactions', 'report', request],
    queryFn: request ? () => getReport(api, request) : skipToken,
  };
}

/** Follows new transactions while the screen is focused. A null `request` fetches nothing. */
export function useReport(request: ReportRequest | null): UseQueryResult<Report> {
  const api = useApi();
  const isFocused = useIsFocused();
  return useQuery({ ...buildReportQuery(api, request), enabled: isFocused, staleTime: 0 });
}
