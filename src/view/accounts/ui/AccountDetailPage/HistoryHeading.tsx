import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DisplayedAccount } from '~/entity/balance';
import { usePermissions } from '~/shared/session';
import { Button, Title } from '~/shared/ui';

export function HistoryHeading({ account }: { account: DisplayedAccount }): ReactElement {
  const { t } = useTranslation('accounts');
  const { isOwner } = usePermissions();

  return (
    <View className="min-h-touch flex-row flex-wrap items-center justify-between">
      <Title size="heading">{t('detail.history')}</Title>
      {isOwner && !account.isPending && (
        <Button
          isCompact
          variant="text"
          icon="document-outline"
          label={t('detail.statement')}
          className="-me-3"
          onPress={() =>
            router.navigate({ pathname: '/statement', params: { accountId: account.id } })
          }
        />
      )}
    </View>
  );
}
