import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider, ErrorBanner, List, QueryFallback, Text } from '~/shared/ui';

interface QueryListProps<Item> {
  query: UseQueryResult<Item[]>;
  introduction: string;
  renderRow(item: Item): ReactElement;
}

function RowDivider(): ReactElement {
  return <Divider isInset />;
}

/** After a failed refresh, the earlier rows stay under the error. */
export function QueryList<Item extends { id: string }>({
  query,
  introduction,
  renderRow,
}: QueryListProps<Item>): ReactElement {
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <List
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderRow(item)}
      onRefresh={query.refetch}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        <View className="gap-3 px-4 py-2">
          <Text color="muted">{introduction}</Text>
          <ErrorBanner error={query.error} onRetry={query.refetch} />
        </View>
      }
    />
  );
}
