import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EffectAmount, formatRate, getBalanceEffects } from '~/entity/transaction';
import { isolateLtrText } from '~/shared/i18n';
import { Amount, Card, DetailRow, Divider } from '~/shared/ui';
import type { SectionProps } from './sectionProps';

/** The labels of the effects, in the order of `getBalanceEffects`. */
const EFFECT_LABELS = {
  deposit: ['net'],
  withdrawal: ['net'],
  exchange: ['net', 'converted'],
  transfer: ['senderNet', 'receiverNet'],
} as const;

export function AmountsCard({ transaction }: SectionProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { type, currency, amountMinor, commissionType, commissionValue, commissionMinor } =
    transaction;
  const commissionLabel =
    commissionType === 'percent'
      ? t('detail.percentCommission', { percent: isolateLtrText(`${commissionValue}%`) })
      : t('detail.commission');

  return (
    <Card>
      <DetailRow label={t('detail.amount')}>
        <Amount amountMinor={amountMinor} currency={currency} font="regular" />
      </DetailRow>
      <DetailRow label={commissionLabel}>
        <Amount amountMinor={commissionMinor} currency={currency} font="regular" />
      </DetailRow>
      {type === 'exchange' && (
        <DetailRow label={t('detail.rate')}>{isolateLtrText(formatRate(transaction))}</DetailRow>
      )}
      <View className="py-1.5">
        <Divider />
      </View>
      {getBalanceEffects(transaction).map((effect, index) => (
        <DetailRow key={index} isStrong label={t(`detail.${EFFECT_LABELS[type][index] ?? 'net'}`)}>
          <EffectAmount transaction={transaction} effect={effect} />
        </DetailRow>
      ))}
    </Card>
  );
}
