import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isolateLtrText } from '~/shared/i18n';
import { Amount, Card, DetailRow, Divider } from '~/shared/ui';
import type { BreakdownInput } from '../../lib/calculateBreakdown';
import { formatRate } from '../../lib/formatRate';
import {
  type BalanceEffect,
  type EffectSource,
  getBalanceEffects,
} from '../../lib/getBalanceEffects';

/** The labels of the effects, in the order of `getBalanceEffects`. */
const EFFECT_LABELS = {
  deposit: ['net'],
  withdrawal: ['net'],
  exchange: ['net', 'converted'],
  transfer: ['senderNet', 'receiverNet'],
} as const;

interface BreakdownCardProps {
  transaction: BreakdownInput & EffectSource;
  amountLabel: string;
  renderEffect(effect: BalanceEffect): ReactElement;
  className?: string;
}

/** The amount, the commission and the rate, then each effect on a balance. */
export function BreakdownCard({
  transaction,
  amountLabel,
  renderEffect,
  className,
}: BreakdownCardProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { type, currency, amountMinor, commissionType, commissionValue, commissionMinor } =
    transaction;
  const commissionLabel =
    commissionType === 'percent'
      ? t('detail.percentCommission', { percent: isolateLtrText(`${commissionValue}%`) })
      : t('detail.commission');

  return (
    <Card className={className}>
      <DetailRow label={amountLabel}>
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
          {renderEffect(effect)}
        </DetailRow>
      ))}
    </Card>
  );
}
