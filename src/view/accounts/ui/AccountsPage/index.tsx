import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSearch } from '~/entity/balance';
import { IconButton, Screen } from '~/shared/ui';
import { ApprovalBanner } from '~/widget/approvalBanner';
import { SyncBanner } from '~/widget/syncBanner';
import { AccountList } from '../AccountList';
import { NoAccounts } from './NoAccounts';
import { NoMatches } from './NoMatches';

export function AccountsPage(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const hasArchivedAccounts = useAccountSearch('', { archived: true }).length > 0;

  return (
    <Screen
      isTab
      title={t('common:tabs.accounts')}
      actions={
        <>
          {hasArchivedAccounts && (
            <IconButton
              icon="archive-outline"
              label={t('archived.title')}
              onPress={() => router.navigate('/accounts/archived')}
            />
          )}
          <IconButton
            variant="primary"
            icon="add"
            label={t('list.add')}
            onPress={() => router.navigate('/accounts/new')}
          />
        </>
      }>
      <AccountList
        banners={
          <>
            <SyncBanner className="mx-4 mb-2" />
            <ApprovalBanner className="mx-4 mb-2" />
          </>
        }
        renderEmptyState={(query) => (query ? <NoMatches query={query} /> : <NoAccounts />)}
      />
    </Screen>
  );
}
