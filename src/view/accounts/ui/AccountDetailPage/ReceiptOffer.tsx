import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisplayedTransaction } from '~/entity/sync';
import { isCountedInBalance } from '~/entity/transaction';
import { Button, Icon, IconButton, Text } from '~/shared/ui';

/** Confirms the last transaction under the history. A refusal or a void removes it. */
export function ReceiptOffer({ clientId }: { clientId: string }): ReactElement | null {
  const { t } = useTranslation(['accounts', 'common']);
  const { data: transaction } = useDisplayedTransaction(clientId);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || !transaction || !isCountedInBalance(transaction)) return null;

  return (
    <View className="flex-row items-center border-t border-line py-2 pe-1 ps-4">
      <Icon name="checkmark-circle" size={24} color="credit" />
      <Text role="status" aria-live="polite" font="strong" className="mx-2 flex-1">
        {t(`recorded.${transaction.type}`)}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t('recorded.receipt')}
        onPress={() => router.navigate(`/receipts/${clientId}`)}
      />
      <IconButton
        variant="muted"
        icon="close"
        label={t('common:actions.close')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}
