import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisplayedAccount } from '~/entity/balance';
import { isolateLtrText } from '~/shared/i18n';
import { Amount, Icon, RowPressable, Text } from '~/shared/ui';
import { hasUnsyncedChanges } from '../../lib/hasUnsyncedChanges';
import { UnsyncedBadge } from '../UnsyncedBadge';

interface AccountRowProps {
  accountId: string;
}

/** Subscribes to its own account, so that a change to another account does not render it. */
export const AccountRow = memo(function AccountRow({
  accountId,
}: AccountRowProps): ReactElement | null {
  const { t } = useTranslation('accounts');
  const account = useDisplayedAccount(accountId);
  if (!account) return null;

  const balances = account.balances.filter(({ amountMinor }) => amountMinor !== 0n);
  return (
    <RowPressable
      onPress={() => router.navigate(`/accounts/${accountId}`)}
      className="min-h-row flex-row flex-wrap justify-end gap-x-4 gap-y-1 px-4 py-3.5">
      <View className="grow basis-32 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Text font="strong" numberOfLines={3} className="shrink">
            {account.name}
          </Text>
          {!!account.note && (
            <Icon name="document-text" size={16} color="note" label={t('list.hasNote')} />
          )}
        </View>
        {!!account.phone && (
          <Text size="caption" color="muted" numberOfLines={1}>
            {isolateLtrText(account.phone)}
          </Text>
        )}
      </View>
      <View className="max-w-full items-end gap-0.5">
        {balances.map(({ currency, amountMinor }, index) => (
          // An index key lets the list recycle the element for another account's currency.
          <Amount key={index} font="regular" amountMinor={amountMinor} currency={currency} />
        ))}
        {hasUnsyncedChanges(account) && <UnsyncedBadge />}
      </View>
    </RowPressable>
  );
});
