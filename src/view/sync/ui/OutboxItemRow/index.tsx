import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AccountItem, OutboxItem } from '~/entity/outbox';
import { convertOutboxItem, TransactionRow } from '~/entity/transaction';
import { useErrorMessage } from '~/shared/i18n';
import { Icon, IconCircle, Text } from '~/shared/ui';

function AccountItemRow({ item }: { item: AccountItem }): ReactElement {
  const { t } = useTranslation(['sync', 'transactions']);
  const getErrorMessage = useErrorMessage();
  const statusColor = item.failure ? 'danger' : 'note';

  return (
    <View className="flex-row gap-3 px-4 py-3">
      <IconCircle name="person-add-outline" tone={item.failure ? 'neutral' : 'accent'} />
      <View className="flex-1 gap-0.5">
        <Text font="strong" numberOfLines={2}>
          {item.request.name}
        </Text>
        <Text size="caption" color="muted">
          {t('newCustomer')}
        </Text>
        <View className="flex-row gap-1 pt-0.5">
          <Icon
            name={item.failure ? 'alert-circle' : 'time-outline'}
            size={16}
            color={statusColor}
          />
          <Text size="caption" color={statusColor} className="flex-1">
            {item.failure ? getErrorMessage(item.failure) : t('transactions:status.pending')}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface OutboxItemRowProps {
  item: OutboxItem;
  /** A press on a transaction opens its detail screen. */
  isLink?: boolean;
}

export function OutboxItemRow({ item, isLink = false }: OutboxItemRowProps): ReactElement {
  if (item.kind === 'account') return <AccountItemRow item={item} />;
  return (
    <TransactionRow
      transaction={convertOutboxItem(item)}
      onPress={isLink ? () => router.navigate(`/transactions/pending/${item.id}`) : undefined}
    />
  );
}
