import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type ApprovalRequest, useDecideRequest } from '~/entity/approval';
import { convertApprovalRequest, TransactionRow } from '~/entity/transaction';
import { TEXT_LIMITS } from '~/shared/api';
import { isolateText } from '~/shared/i18n';
import { ConfirmSheet, FormTextField, RowGroup, showToast, useSchemaValidator } from '~/shared/ui';

const schema = z.object({ reason: z.string().trim().min(1).max(TEXT_LIMITS.reason) });

interface DeclineSheetProps {
  request: ApprovalRequest;
  onClose(): void;
}

export function DeclineSheet({ request, onClose }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation('approvals', { keyPrefix: 'decline' });
  const decision = useDecideRequest(request.id, () => showToast(t('done'), 'info'));
  const formik = useFormik({
    initialValues: { reason: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => decision.mutate({ status: 'declined', ...schema.parse(values) }),
  });

  return (
    <FormikProvider value={formik}>
      <ConfirmSheet
        isOpen
        isDestructive
        title={t('title')}
        confirmLabel={t('action')}
        isLoading={decision.isPending}
        error={decision.error}
        onConfirm={formik.submitForm}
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
      </ConfirmSheet>
    </FormikProvider>
  );
}
