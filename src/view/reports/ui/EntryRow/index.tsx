import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DescribeEntry, StatementEntry } from '~/entity/report';
import { isolateLtrText } from '~/shared/i18n';
import { formatAmount } from '~/shared/money';
import { useGetExponent } from '~/shared/session';
import { Amount, Text } from '~/shared/ui';

interface EntryRowProps {
  entry: StatementEntry;
  currency: string;
  describeEntry: DescribeEntry;
}

export function EntryRow({ entry, currency, describeEntry }: EntryRowProps): ReactElement {
  const { t } = useTranslation('reports');
  const getExponent = useGetExponent();
  const { date, title, details } = describeEntry(entry);
  const isVoided = entry.voidPostingDate !== null;

  const describeSum = (name: 'balance' | 'commission', sum: string): string =>
    `${t(`columns.${name}`)} ${isolateLtrText(formatAmount(sum, getExponent(currency)))}`;
  const commission =
    entry.commissionMinor !== '0' && describeSum('commission', entry.commissionMinor);
  const captions = [...details, commission, entry.memo].filter(Boolean);

  return (
    <View accessible role="row" className="mx-4 gap-0.5 border-t border-line py-3">
      <View className="flex-row flex-wrap justify-end gap-x-3">
        <Text
          font="strong"
          color={isVoided ? 'muted' : 'foreground'}
          isStruckThrough={isVoided}
          className="grow basis-28">
          {title}
        </Text>
        <Amount
          hasPlusSign
          amountMinor={entry.amountMinor}
          currency={currency}
          isStruckThrough={isVoided}
        />
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-3">
        <Text size="caption" color="muted" className="max-w-full grow">
          {`${date} · ${isolateLtrText(`#${entry.sequenceNumber}`)}`}
        </Text>
        <Text size="caption" className="max-w-full">
          {describeSum('balance', entry.balanceMinor)}
        </Text>
      </View>
      {captions.map((caption, index) => (
        <Text key={index} size="caption" color="muted" numberOfLines={3}>
          {caption}
        </Text>
      ))}
    </View>
  );
}
