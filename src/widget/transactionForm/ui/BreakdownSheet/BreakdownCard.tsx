import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRate } from '~/entity/transaction';
import { isolateLtrText } from '~/shared/i18n';
import { Amount, Card, DetailRow, Divider } from '~/shared/ui';
import type { ParsedTransaction } from '../../model/formValues';

export function BreakdownCard({ fields, breakdown }: ParsedTransaction): ReactElement {
  const { t } = useTranslation('transactionForm');
  const { amountMinor, currency, toCurrency } = fields;
  const { commissionMinor, netMinor, toAmountMinor } = breakdown;
  const isTransfer = fields.type === 'transfer';
  const commissionLabel =
    fields.commissionType === 'percent'
      ? t('breakdown.percentCommission', { percent: isolateLtrText(`${fields.commissionValue}%`) })
      : t('commission.label');

  return (
    <Card className="py-2.5">
      <DetailRow label={t('breakdown.gross')}>
        <Amount font="regular" amountMinor={amountMinor} currency={currency} />
      </DetailRow>
      <DetailRow label={commissionLabel}>
        <Amount font="regular" amountMinor={commissionMinor} currency={currency} />
      </DetailRow>
      {!!toCurrency && (
        <DetailRow label={t('rate.label')}>{isolateLtrText(formatRate(fields))}</DetailRow>
      )}
      <View className="py-1.5">
        <Divider />
      </View>
      <DetailRow isStrong label={t(isTransfer ? 'breakdown.senderNet' : 'breakdown.net')}>
        <Amount size="title" hasPlusSign amountMinor={netMinor} currency={currency} />
      </DetailRow>
      {!!toCurrency && toAmountMinor !== null && (
        <DetailRow isStrong label={t('breakdown.converted')}>
          <Amount size="title" hasPlusSign amountMinor={toAmountMinor} currency={toCurrency} />
        </DetailRow>
      )}
      {isTransfer && (
        <DetailRow isStrong label={t('breakdown.receiverNet')}>
          <Amount size="title" hasPlusSign amountMinor={amountMinor} currency={currency} />
        </DetailRow>
      )}
    </Card>
  );
}
