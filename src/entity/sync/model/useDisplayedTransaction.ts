import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { approvalKeys, findApprovalRequest } from '~/entity/approval';
import { useOutboxState } from '~/entity/outbox';
import {
  convertApprovalRequest,
  convertOutboxItem,
  type DisplayedTransaction,
  findTransactionByClientId,
  getCachedTransactions,
  transactionKeys,
} from '~/entity/transaction';
import { ApiError } from '~/shared/api';
import { useApi } from '~/shared/session';

/** The transaction is loading while both `data` and `error` are empty. Offline, both can be set. */
export interface DisplayedTransactionResult {
  data: DisplayedTransaction | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Follows `clientId` from the outbox, through an approval request, to the saved transaction. */
export function useDisplayedTransaction(clientId: string): DisplayedTransactionResult {
  const api = useApi();
  const queryClient = useQueryClient();
  const unsent = useOutboxState(({ items }) => {
    const item = items.find(({ id }) => id === clientId);
    return item && item.kind !== 'account' ? convertOutboxItem(item) : undefined;
  });
  const cached = useMemo(
    () =>
      unsent
        ? undefined
        : getCachedTransactions(queryClient).find((saved) => saved.clientId === clientId),
    [clientId, queryClient, unsent]
  );

  const savedQuery = useQuery({
    queryKey: transactionKeys.getClientIdKey(clientId),
    queryFn: () => findTransactionByClientId(api, clientId),
    enabled: !unsent,
  });
  const isUnsaved = savedQuery.data === null;
  const approvalQuery = useQuery({
    queryKey: approvalKeys.getClientIdKey(clientId),
    queryFn: async () => {
      const approval = await findApprovalRequest(api, clientId);
      if (!approval) throw new ApiError('not_found', 'No transaction or request has this clientId');
      return convertApprovalRequest(approval);
    },
    enabled: isUnsaved,
  });

  const { error, refetch } = isUnsaved ? approvalQuery : savedQuery;
  return { data: unsent ?? savedQuery.data ?? cached ?? approvalQuery.data, error, refetch };
}
