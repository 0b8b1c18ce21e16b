import { hashKey } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline, useSyncWorker } from '~/entity/sync';
import type { TransactionFilters, TransactionPagesQuery } from '~/entity/transaction';
import { isConnectionError } from '~/shared/api';
import { Banner, EmptyState, ErrorBanner, ErrorState, List } from '~/shared/ui';
import type { HistoryItem } from '../../lib/buildHistoryItems';
import { useHistory } from '../../model/useHistory';
import { HistoryRow } from '../HistoryRow';

interface TransactionListProps {
  /** With `accountId`, each row shows the effect on that account. */
  filters: TransactionFilters;
  /** Scrolls with the rows. It supplies its own gutters. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

const getItemKey = (item: HistoryItem): string => item.key;
const getItemType = (item: HistoryItem): string => item.kind;

/** Says that the rows below may be incomplete or out of date. */
function LoadNotice({ query }: { query: TransactionPagesQuery }): ReactElement | null {
  const { t } = useTranslation(['transactions', 'common']);
  const isOffline = useIsOffline();
  const refetchList = (): void => void query.refetch();
  // The screen's sync banner already explains a list that is merely out of date.
  if (isOffline && query.data) return null;

  return (
    <View className="px-4 pt-2">
      {isConnectionError(query.error) ? (
        <Banner
          variant="info"
          icon="cloud-offline-outline"
          message={t('list.storedOnly')}
          action={{ label: t('common:actions.retry'), onPress: refetchList }}
        />
      ) : (
        <ErrorBanner error={query.error} onRetry={refetchList} />
      )}
    </View>
  );
}

export function TransactionList({
  filters,
  header,
  emptyState,
}: TransactionListProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { requestSync } = useSyncWorker();
  const { items, query } = useHistory(filters);
  const { accountId } = filters;
  const hasLoadError = query.isError && !query.isFetchNextPageError;

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) => <HistoryRow item={item} accountId={accountId} />,
    [accountId]
  );

  return (
    <List
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      paging={query}
      scrollResetKey={hashKey([filters])}
      onRefresh={() => Promise.all([requestSync(), query.refetch()])}
      ListHeaderComponent={
        <>
          {header}
          {hasLoadError && items.length > 0 && <LoadNotice query={query} />}
        </>
      }
      ListEmptyComponent={
        hasLoadError ? (
          <ErrorState error={query.error} onRetry={() => void query.refetch()} />
        ) : (
          (emptyState ?? <EmptyState icon="receipt-outline" title={t('list.empty')} />)
        )
      }
    />
  );
}
