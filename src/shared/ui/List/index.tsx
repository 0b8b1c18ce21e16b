import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '../ErrorBanner';
import { useRefreshControl } from '../lib/useRefreshControl';
import { Spinner } from '../Spinner';

/** The part of a `useInfiniteQuery` result that paging needs. */
interface Paging {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  error: unknown;
  fetchNextPage(options: { cancelRefetch: boolean }): Promise<unknown>;
  isFetching: boolean;
  isFetchingNextPage: boolean;
}

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'onEndReached' | 'ListFooterComponent'
> {
  onRefresh?(): Promise<unknown>;
  paging?: Paging;
  /** The list scrolls to its top when this changes. Pass the search text or the filters. */
  scrollResetKey?: unknown;
}

const CONTENT_STYLE = { flexGrow: 1, paddingBottom: 24 };
// By default FlashList keeps the scroll position, which hides a new first row above the viewport.
const POSITION_MAINTENANCE = { disabled: true };

async function loadNextPage(paging: Paging): Promise<void> {
  if (paging.isFetchingNextPage) return;
  // During a refetch, the first call only waits for it. Cancelling it would keep stale rows.
  if (paging.isFetching) await paging.fetchNextPage({ cancelRefetch: false });
  await paging.fetchNextPage({ cancelRefetch: false });
}

function PagingFooter({ paging }: { paging: Paging }): ReactElement | null {
  if (!paging.isFetchingNextPage && !paging.isFetchNextPageError) return null;
  return (
    <View className="p-4">
      {paging.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <ErrorBanner error={paging.error} onRetry={() => loadNextPage(paging)} />
      )}
    </View>
  );
}

export function List<Item>({
  onRefresh,
  paging,
  scrollResetKey,
  ...listProps
}: ListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (paging?.hasNextPage && !paging.isFetchNextPageError) void loadNextPage(paging);
      }}
      ListFooterComponent={paging && <PagingFooter paging={paging} />}
      {...listProps}
    />
  );
}
