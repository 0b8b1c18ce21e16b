import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BalanceChange } from '~/entity/balance';
import { isolateText } from '~/shared/i18n';
import { Amount, Icon, Text } from '~/shared/ui';

/** Shows each affected balance before and after, grouped by account. */
export function BalanceChanges({ changes }: { changes: BalanceChange[] }): ReactElement[] {
  const { t } = useTranslation('transactionForm');
  const namesById = new Map(changes.map(({ account }) => [account.id, account.name]));

  return [...namesById].map(([accountId, name]) => (
    <View key={accountId} className="gap-1 px-4">
      <Text size="caption" color="muted" numberOfLines={2}>
        {namesById.size > 1
          ? t('review.namedBalance', { name: isolateText(name) })
          : t('review.balance')}
      </Text>
      {changes
        .filter(({ account }) => account.id === accountId)
        .map(({ currency, beforeMinor, afterMinor }) => (
          <View
            key={currency}
            accessible
            role="row"
            className="flex-row flex-wrap items-center gap-x-2">
            <Amount font="regular" color="muted" amountMinor={beforeMinor} currency={currency} />
            <Icon name="arrow-forward" size={16} color="muted" label={t('review.becomes')} />
            <Amount amountMinor={afterMinor} currency={currency} />
          </View>
        ))}
    </View>
  ));
}
