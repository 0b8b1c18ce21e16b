import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatter } from '~/shared/date';
import { isolateLtrText } from '~/shared/i18n';
import { useProfile } from '~/shared/session';
import { Icon, IconCircle, RowPressable, Text, TRANSACTION_TYPE_ICONS } from '~/shared/ui';
import { describeTransaction } from '../../lib/describeTransaction';
import { getBalanceEffects } from '../../lib/getBalanceEffects';
import { type DisplayedTransaction, isCountedInBalance } from '../../model/displayedTransaction';
import { EffectAmount } from '../EffectAmount';
import { RowStatus } from './RowStatus';

interface TransactionRowProps {
  transaction: DisplayedTransaction;
  /** Shows the effect on this account, and leaves out its name. */
  accountId?: string;
  onPress?(): void;
}

/** An `amount` that leaves too little room for `children` moves under them. */
function RowLine({ amount, children }: PropsWithChildren<{ amount?: ReactElement }>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-start justify-end gap-x-3">
      <View className="grow basis-24 flex-row items-center gap-1">{children}</View>
      {amount}
    </View>
  );
}

export function TransactionRow({
  transaction,
  accountId,
  onPress,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const { formatTime } = useDateFormatter(useProfile().business.timeZone);
  const { type, accountName, memo, sequenceNumber, photoIds, occurredAt } = transaction;
  const viewedAccountId = accountId ?? transaction.accountId;
  const description = describeTransaction(transaction, viewedAccountId, t);
  const amounts = getBalanceEffects(transaction)
    .filter((effect) => effect.accountId === viewedAccountId)
    .map((effect) => (
      <EffectAmount key={effect.currency} transaction={transaction} effect={effect} />
    ));
  const isVoided = transaction.status === 'voided';
  const isCounted = isCountedInBalance(transaction);
  const numberText = sequenceNumber && isolateLtrText(`#${sequenceNumber}`);
  const caption = [formatTime(occurredAt), numberText, !accountId && description];

  const content = (
    <View className="flex-row gap-3 px-4 py-3">
      <IconCircle name={TRANSACTION_TYPE_ICONS[type]} tone={isCounted ? 'accent' : 'neutral'} />
      <View className="flex-1 gap-0.5">
        <RowLine amount={amounts[0]}>
          <Text
            font="strong"
            color={isVoided ? 'muted' : 'foreground'}
            isStruckThrough={isVoided}
            numberOfLines={2}
            className="shrink">
            {accountId ? description : accountName}
          </Text>
        </RowLine>
        <RowLine amount={amounts[1]}>
          <Text size="caption" color="muted" numberOfLines={2} className="shrink">
            {caption.filter(Boolean).join(' · ')}
          </Text>
          {photoIds.length > 0 && (
            <Icon name="attach" size={16} color="muted" label={t('hasPhotos')} />
          )}
        </RowLine>
        {!!memo && (
          <Text size="caption" color="muted" numberOfLines={1}>
            {memo}
          </Text>
        )}
        <RowStatus transaction={transaction} />
      </View>
    </View>
  );
  return onPress ? <RowPressable onPress={() => onPress()}>{content}</RowPressable> : content;
}
