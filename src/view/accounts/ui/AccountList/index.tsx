import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSearch } from '~/entity/balance';
import { useSyncWorker } from '~/entity/sync';
import { Divider, List, SearchField } from '~/shared/ui';
import { AccountRow } from '../AccountRow';
import { FirstLoadGuard } from '../FirstLoadGuard';

interface AccountListProps {
  isArchived?: boolean;
  initialQuery?: string;
  /** Stays between the search field and the rows. */
  banners?: ReactNode;
  renderEmptyState(query: string): ReactElement;
}

const getRowKey = (accountId: string): string => accountId;
const renderRow = ({ item }: { item: string }): ReactElement => <AccountRow accountId={item} />;
const RowSeparator = (): ReactElement => <Divider isInset />;

export function AccountList({
  isArchived = false,
  initialQuery = '',
  banners,
  renderEmptyState,
}: AccountListProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { requestSync } = useSyncWorker();
  const [query, setQuery] = useState(initialQuery);
  const deferredQuery = useDeferredValue(query.trim());
  const accountIds = useAccountSearch(deferredQuery, { archived: isArchived });

  return (
    <>
      <SearchField
        label={t('list.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-2"
      />
      {banners}
      <List
        data={accountIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ItemSeparatorComponent={RowSeparator}
        scrollResetKey={deferredQuery}
        onRefresh={requestSync}
        ListEmptyComponent={<FirstLoadGuard>{renderEmptyState(deferredQuery)}</FirstLoadGuard>}
      />
    </>
  );
}
