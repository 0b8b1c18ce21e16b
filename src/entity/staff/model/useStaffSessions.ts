import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '~/shared/session';
import { getSessions, revokeSession } from '../api/sessions';
import type { StaffSession } from './staffMember';

const QUERY_KEY = ['staff', 'sessions'];

function sortSessions(sessions: StaffSession[]): StaffSession[] {
  return [...sessions].sort(
    (left, right) =>
      Number(right.isCurrent) - Number(left.isCurrent) ||
      Date.parse(right.lastUsedAt) - Date.parse(left.lastUsedAt)
  );
}

/** This phone comes first, then the most recently used. */
export function useStaffSessions(): UseQueryResult<StaffSession[]> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getSessions(api),
    select: sortSessions,
    // No event announces a change of `lastUsedAt`.
    staleTime: 0,
  });
}

export function useRevokeSession(id: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => revokeSession(api, id),
    onSuccess: () =>
      queryClient.setQueryData<StaffSession[]>(QUERY_KEY, (sessions) =>
        sessions?.filter((session) => session.id !== id)
      ),
  });
}
