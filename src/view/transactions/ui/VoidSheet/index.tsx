import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DisplayedTransaction } from '~/entity/transaction';
import { hasErrorCode, TEXT_LIMITS } from '~/shared/api';
import { usePermissions } from '~/shared/session';
import {
  Amount,
  Banner,
  Card,
  ConfirmSheet,
  DetailRow,
  FormTextField,
  showToast,
  Text,
  useSchemaValidator,
} from '~/shared/ui';
import { useBalancesAfterVoid } from '../../model/useBalancesAfterVoid';
import { useVoidTransaction } from '../../model/useVoidTransaction';

export interface VoidSheetProps {
  transaction: DisplayedTransaction & { id: string };
  onClose(): void;
}

export function VoidSheet({ transaction, onClose }: VoidSheetProps): ReactElement {
  const { t } = useTranslation(['transactions', 'errors']);
  const { isOwner } = usePermissions();
  const balances = useBalancesAfterVoid(transaction);
  const { mutate, isPending, error } = useVoidTransaction(transaction.id, () => {
    onClose();
    showToast(t('void.done'));
  });

  const isRefusedAsOverdraft = hasErrorCode(error, 'negative_balance');
  const isOverdraft = isRefusedAsOverdraft || balances.some(({ isOverdrawn }) => isOverdrawn);
  const confirmNegativeBalance = isOwner && isOverdraft;
  const schema = z.object({
    reason: z.string().trim().min(1, t('void.reasonRequired')).max(TEXT_LIMITS.reason),
  });
  const formik = useFormik({
    initialValues: { reason: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => mutate({ ...schema.parse(values), confirmNegativeBalance }),
  });

  return (
    <FormikProvider value={formik}>
      <ConfirmSheet
        isOpen
        isDestructive
        title={t('void.title')}
        message={t('void.message')}
        confirmLabel={t(confirmNegativeBalance ? 'void.confirmNegative' : 'void.confirm')}
        cancelLabel={t('void.keep')}
        isLoading={isPending}
        error={isRefusedAsOverdraft ? null : error}
        onConfirm={() => void formik.submitForm()}
        onClose={onClose}>
        <FormTextField name="reason" label={t('void.reason')} />
        {balances.length > 0 && (
          <Card>
            <Text size="caption" font="strong" color="muted">
              {t('void.balancesAfter')}
            </Text>
            {balances.map(({ accountName, currency, amountMinor }, index) => (
              <DetailRow key={index} label={accountName}>
                <Amount amountMinor={amountMinor} currency={currency} />
              </DetailRow>
            ))}
          </Card>
        )}
        {isOverdraft && (
          <Banner
            variant="warning"
            message={t(isOwner ? 'void.negativeWarning' : 'errors:negative_balance')}
          />
        )}
      </ConfirmSheet>
    </FormikProvider>
  );
}
