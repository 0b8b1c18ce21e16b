import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TransactionFilters } from '~/entity/transaction';
import { usePermissions } from '~/shared/session';
import { Button, EmptyState, IconButton, Screen, SearchField } from '~/shared/ui';
import { ApprovalBanner } from '~/widget/approvalBanner';
import { SyncBanner } from '~/widget/syncBanner';
import { TransactionList } from '~/widget/transactionList';
import { useSearchTerm } from '../../model/useSearchTerm';
import { ExportButton } from '../ExportButton';
import { FilterBar } from '../FilterBar';

const openTransactionForm = (): void => router.push('/transactions/new');

export function TransactionsPage(): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const { isOwner } = usePermissions();
  const [searchText, setSearchText] = useState('');
  const [chipFilters, setChipFilters] = useState<TransactionFilters>({});
  const filters = { ...chipFilters, search: useSearchTerm(searchText) };

  const clearFilters = (): void => {
    setSearchText('');
    setChipFilters({});
  };

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState icon="search" title={t('list.noMatches')} message={t('list.noMatchesHint')}>
      <Button variant="secondary" label={t('filters.clear')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icon="receipt-outline" title={t('list.empty')} message={t('list.emptyHint')}>
      <Button label={t('list.recordFirst')} onPress={openTransactionForm} />
    </EmptyState>
  );

  return (
    <Screen
      isTab
      title={t('common:tabs.transactions')}
      actions={
        <>
          {isOwner && <ExportButton filters={filters} />}
          <IconButton
            variant="primary"
            icon="add"
            label={t('list.newTransaction')}
            onPress={openTransactionForm}
          />
        </>
      }>
      <SyncBanner className="mx-4 mb-2" />
      <ApprovalBanner className="mx-4 mb-2" />
      <View className="gap-1 px-4">
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
        <FilterBar filters={chipFilters} onChange={setChipFilters} />
      </View>
      <TransactionList filters={filters} emptyState={emptyState} />
    </Screen>
  );
}
