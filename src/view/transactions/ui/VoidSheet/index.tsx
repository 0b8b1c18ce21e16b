import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOverdraft, useBalanceChanges } from '~/entity/balance';
import type { DisplayedTransaction } from '~/entity/transaction';
import { hasErrorCode } from '~/shared/api';
import { usePermissions } from '~/shared/session';
import { Amount, Banner, Card, DetailRow, FormTextField, showToast, Text } from '~/shared/ui';
import { ReasonSheet } from '~/widget/reasonSheet';
import { useVoidTransaction } from '../../model/useVoidTransaction';

export interface VoidSheetProps {
  transaction: DisplayedTransaction & { id: string };
  onClose(): void;
}

export function VoidSheet({ transaction, onClose }: VoidSheetProps): ReactElement {
  const { t } = useTranslation(['transactions', 'errors']);
  const { isOwner } = usePermissions();
  const changes = useBalanceChanges({ voided: transaction });
  const { mutate, isPending, error } = useVoidTransaction(transaction.id, () => {
    onClose();
    showToast(t('void.done'));
  });

  const isRefusedAsOverdraft = hasErrorCode(error, 'negative_balance');
  const hasOverdraft = isRefusedAsOverdraft || changes.some(isOverdraft);
  const confirmNegativeBalance = isOwner && hasOverdraft;

  return (
    <ReasonSheet
      title={t('void.title')}
      message={t('void.message')}
      confirmLabel={t(confirmNegativeBalance ? 'void.confirmNegative' : 'void.confirm')}
      cancelLabel={t('void.keep')}
      isLoading={isPending}
      error={isRefusedAsOverdraft ? null : error}
      requiredMessage={t('void.reasonRequired')}
      onConfirm={(reason) => mutate({ reason, confirmNegativeBalance })}
      onClose={onClose}>
      <FormTextField name="reason" label={t('void.reason')} />
      {changes.length > 0 && (
        <Card>
          <Text size="caption" font="strong" color="muted">
            {t('void.balancesAfter')}
          </Text>
          {changes.map(({ account, currency, afterMinor }, index) => (
            <DetailRow key={index} label={account.name}>
              <Amount amountMinor={afterMinor} currency={currency} />
            </DetailRow>
          ))}
        </Card>
      )}
      {hasOverdraft && (
        <Banner
          variant="warning"
          message={t(isOwner ? 'void.negativeWarning' : 'errors:negative_balance')}
        />
      )}
    </ReasonSheet>
  );
}
