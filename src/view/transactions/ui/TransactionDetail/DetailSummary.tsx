import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EffectAmount,
  getBalanceEffects,
  isCountedInBalance,
  StatusBadge,
} from '~/entity/transaction';
import { IconCircle, Text, TRANSACTION_TYPE_ICONS } from '~/shared/ui';
import type { SectionProps } from './sectionProps';

export function DetailSummary({ transaction }: SectionProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const { type, isOpeningBalance, status } = transaction;
  const isCounted = isCountedInBalance(transaction);
  // A transfer is a debit to one customer and a credit to another, so it is shown without a sign.
  const isTransfer = type === 'transfer';
  const effects = isTransfer ? [transaction] : getBalanceEffects(transaction);

  return (
    <View className="items-center gap-1 pb-2">
      <IconCircle
        name={TRANSACTION_TYPE_ICONS[type]}
        tone={isCounted ? 'accent' : 'neutral'}
        size={56}
      />
      <Text role="heading" font="strong" color="muted" className="mt-1">
        {isOpeningBalance ? t('openingBalance') : t(`common:transactionTypes.${type}`)}
      </Text>
      <View className="max-w-full items-center">
        {effects.map((effect) => (
          <EffectAmount
            key={effect.currency}
            // A line through two font sizes would be broken in two.
            size={status === 'voided' ? 'heading' : 'display'}
            transaction={transaction}
            effect={effect}
            hasPlusSign={!isTransfer}
          />
        ))}
      </View>
      <StatusBadge status={status} />
    </View>
  );
}
