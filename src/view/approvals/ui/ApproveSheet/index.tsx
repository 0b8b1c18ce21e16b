import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApprovalRequest, useDecideRequest } from '~/entity/approval';
import { useSyncWorker } from '~/entity/sync';
import { convertApprovalRequest, transactionKeys, TransactionRow } from '~/entity/transaction';
import { ConfirmSheet, RowGroup, showToast } from '~/shared/ui';
import { BalancePreview } from '../BalancePreview';

interface ApproveSheetProps {
  request: ApprovalRequest;
  onClose(): void;
}

export function ApproveSheet({ request, onClose }: ApproveSheetProps): ReactElement {
  const { t } = useTranslation('approvals', { keyPrefix: 'approve' });
  const { requestSync } = useSyncWorker();
  const queryClient = useQueryClient();
  const decision = useDecideRequest(request.id, () => {
    showToast(t('done'));
    void requestSync();
    void queryClient.invalidateQueries({ queryKey: transactionKeys.all });
  });

  return (
    <ConfirmSheet
      isOpen
      title={t('title')}
      confirmLabel={t('action')}
      isLoading={decision.isPending}
      error={decision.error}
      onConfirm={() => decision.mutate({ status: 'approved' })}
      onClose={onClose}>
      <RowGroup>
        <TransactionRow transaction={convertApprovalRequest(request)} />
        <BalancePreview approval={request} />
      </RowGroup>
    </ConfirmSheet>
  );
}
