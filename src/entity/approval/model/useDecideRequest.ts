import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useApi } from '~/shared/session';
import { approveRequest, declineRequest } from '../api/approvalRequests';
import { approvalKeys, type ApprovalRequest } from './approvalRequest';

type Decision = { status: 'approved' } | { status: 'declined'; reason: string };

/** Sends the owner's decision on the request `id`. Repeating a decision changes nothing. */
export function useDecideRequest(
  id: string,
  onDecided: () => void
): UseMutationResult<void, Error, Decision> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (decision) =>
      decision.status === 'approved'
        ? approveRequest(api, id)
        : declineRequest(api, id, { reason: decision.reason }),
    onSuccess: () => {
      // Removed before the new balance arrives, which its preview would lower a second time.
      queryClient.setQueryData<ApprovalRequest[]>(approvalKeys.pending, (requests) =>
        requests?.filter((request) => request.id !== id)
      );
      onDecided();
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: approvalKeys.all }),
  });
}
