import { useEffect, useMemo } from 'react';
import { useSeenIds } from '~/shared/notice';
import type { ApprovalRequest } from './approvalRequest';
import { useApprovalHistory } from './useApprovalRequests';

/** At a member's first sign-in on a phone, older outcomes count as seen on another phone. */
const FIRST_SIGN_IN_MAX_AGE_MS = 24 * 60 * 60 * 1_000;

interface UnseenOutcomes {
  decidedRequests: ApprovalRequest[];
  markOutcomesSeen(): void;
}

function isOldOutcome({ decidedAt, createdAt }: ApprovalRequest): boolean {
  return Date.now() - Date.parse(decidedAt ?? createdAt) > FIRST_SIGN_IN_MAX_AGE_MS;
}

/** Returns the author's decided requests that they have not acknowledged on this phone. */
export function useUnseenOutcomes(): UnseenOutcomes {
  // A request never returns to the first page, so the stored ids need to cover only that page.
  const firstPage = useApprovalHistory().data?.pages[0];
  const decided = useMemo(
    () => firstPage?.items.filter(({ status }) => status !== 'pending'),
    [firstPage]
  );
  const { seenIds, replaceSeenIds } = useSeenIds('approval-outcomes');

  useEffect(() => {
    if (decided && seenIds === null) {
      replaceSeenIds(decided.filter(isOldOutcome).map(({ id }) => id));
    }
  }, [decided, seenIds, replaceSeenIds]);

  return {
    decidedRequests: decided && seenIds ? decided.filter(({ id }) => !seenIds.includes(id)) : [],
    markOutcomesSeen: () => replaceSeenIds(decided?.map(({ id }) => id) ?? []),
  };
}
