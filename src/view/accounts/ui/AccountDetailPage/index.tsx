import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountNote } from '~/entity/account';
import { useDisplayedAccount } from '~/entity/balance';
import { isolateLtrText } from '~/shared/i18n';
import { IconButton, Screen, Text } from '~/shared/ui';
import { SyncBanner } from '~/widget/syncBanner';
import { TransactionList } from '~/widget/transactionList';
import { ArchivedBanner } from '../ArchivedBanner';
import { BalanceCard } from '../BalanceCard';
import { MissingAccountPage } from '../MissingAccountPage';
import { HistoryHeading } from './HistoryHeading';
import { ReceiptOffer } from './ReceiptOffer';
import { TransactionActions } from './TransactionActions';

interface AccountDetailPageProps {
  accountId: string;
  /** The `clientId` of the transaction that the form has just recorded. */
  recordedId?: string;
}

export function AccountDetailPage({ accountId, recordedId }: AccountDetailPageProps): ReactElement {
  const { t } = useTranslation('accounts');
  const account = useDisplayedAccount(accountId);
  if (!account) return <MissingAccountPage />;

  return (
    <Screen
      isUserTitle
      title={account.name}
      subtitle={account.phone ? isolateLtrText(account.phone) : undefined}
      actions={
        <IconButton
          icon="create-outline"
          label={t('detail.edit')}
          onPress={() => router.navigate(`/accounts/${accountId}/edit`)}
        />
      }>
      <TransactionList
        filters={{ accountId }}
        header={
          <View className="gap-3 px-4 pt-2">
            <AccountNote note={account.note} />
            {account.archived && <ArchivedBanner accountId={accountId} />}
            <BalanceCard account={account} />
            {!account.archived && <TransactionActions accountId={accountId} />}
            <SyncBanner />
            <HistoryHeading account={account} />
          </View>
        }
        emptyState={
          <Text color="muted" align="center" className="px-4 py-10">
            {t('detail.emptyHistory')}
          </Text>
        }
      />
      {!!recordedId && <ReceiptOffer key={recordedId} clientId={recordedId} />}
    </Screen>
  );
}
