import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '~/shared/api';
import { useApi } from '~/shared/session';
import { getApprovalRequests } from '../api/approvalRequests';
import { approvalKeys, type ApprovalRequest, type ApprovalRequestPage } from './approvalRequest';

const MAX_PENDING_COUNT = 1_000;
const HISTORY_PAGE_SIZE = 100;

/** The undecided requests, oldest first. The owner gets everyone's, and staff their own. */
export function usePendingApprovalRequests(): UseQueryResult<ApprovalRequest[]> {
  const api = useApi();
  return useQuery({
    queryKey: approvalKeys.pending,
    queryFn: async () => {
      const page = await getApprovalRequests(api, { status: 'pending', limit: MAX_PENDING_COUNT });
      return page.items.reverse();
    },
    ...OFFLINE_QUERY_OPTIONS,
  });
}

/** Requests of every status, newest first. */
export function useApprovalHistory(): UseInfiniteQueryResult<InfiniteData<ApprovalRequestPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: approvalKeys.history,
    queryFn: ({ pageParam }) =>
      getApprovalRequests(api, { cursor: pageParam ?? undefined, limit: HISTORY_PAGE_SIZE }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page.hasMore ? page.nextCursor : null),
    ...OFFLINE_QUERY_OPTIONS,
  });
}
