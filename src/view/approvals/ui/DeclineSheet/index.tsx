import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApprovalRequest, useDecideRequest } from '~/entity/approval';
import { convertApprovalRequest, TransactionRow } from '~/entity/transaction';
import { isolateText } from '~/shared/i18n';
import { FormTextField, RowGroup, showToast } from '~/shared/ui';
import { ReasonSheet } from '~/widget/reasonSheet';

interface DeclineSheetProps {
  request: ApprovalRequest;
  onClose(): void;
}

export function DeclineSheet({ request, onClose }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation('approvals', { keyPrefix: 'decline' });
  const decision = useDecideRequest(request.id, () => showToast(t('done'), 'info'));

  return (
    <ReasonSheet
      title={t('title')}
      confirmLabel={t('action')}
      isLoading={decision.isPending}
      error={decision.error}
      onConfirm={(reason) => decision.mutate({ status: 'declined', reason })}
      onClose={onClose}>
      <RowGroup>
        <TransactionRow transaction={convertApprovalRequest(request)} />
      </RowGroup>
      <FormTextField
        name="reason"
        label={t('reason')}
        hint={t('reasonHint', { name: isolateText(request.createdByName) })}
        multiline
        autoFocus
      />
    </ReasonSheet>
  );
}
