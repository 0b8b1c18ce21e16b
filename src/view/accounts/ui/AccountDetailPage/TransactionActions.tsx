import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRANSACTION_TYPES } from '~/entity/transaction';
import { ActionTile, TRANSACTION_TYPE_ICONS } from '~/shared/ui';

export function TransactionActions({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation('transactionForm');

  return (
    <View className="flex-row">
      {TRANSACTION_TYPES.map((type) => (
        <ActionTile
          key={type}
          icon={TRANSACTION_TYPE_ICONS[type]}
          label={t(`actions.${type}`)}
          onPress={() =>
            router.navigate({ pathname: '/transactions/new', params: { type, accountId } })
          }
        />
      ))}
    </View>
  );
}
