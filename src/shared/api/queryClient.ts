import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';
import type { FileStorage, Unsubscribe } from '~/shared/device';

type StoredQuery = PersistedClient['clientState']['queries'][number];

const CACHE_FORMAT_VERSION = '1';
const MAX_STORED_LIST_COUNT = 20;
const SAVE_DELAY_MS = 500;
const STALE_TIME_MS = 60_000;

/** Spread into a query's options to keep its data readable offline, also after a restart. */
export const OFFLINE_QUERY_OPTIONS = { gcTime: Infinity, meta: { isStoredOffline: true } } as const;

export function createQueryClient(): QueryClient {
  // With networkMode "always", an offline request fails at once and its screen offers a retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

function isStoredOffline({ meta, state }: Query): boolean {
  return meta?.isStoredOffline === true && state.data !== undefined;
}

function isPagedList(query: StoredQuery): boolean {
  return Array.isArray((query.state.data as Partial<InfiniteData<unknown>> | null)?.pages);
}

function keepFirstPage(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** A failed refetch leaves the data valid, so the error is not stored. */
function clearError(query: StoredQuery): StoredQuery {
  const state = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  } as const;
  return { ...query, state };
}

/** Bounds the file to the first page of the most recently fetched lists. */
function serializeCache(cache: PersistedClient): string {
  const { queries } = cache.clientState;
  const recentLists = queries
    .filter(isPagedList)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_STORED_LIST_COUNT)
    .map(keepFirstPage);
  const storedQueries = [...queries.filter((query) => !isPagedList(query)), ...recentLists];
  return JSON.stringify({
    ...cache,
    clientState: { mutations: [], queries: storedQueries.map(clearError) },
  });
}

function createFilePersister(files: FileStorage, path: string): Persister {
  return {
    persistClient: (cache) => files.writeText(path, serializeCache(cache)),
    async restoreClient() {
      const text = await files.readText(path);
      return text === null ? undefined : JSON.parse(text);
    },
    removeClient: () => files.removePath(path),
  };
}

/** Restores the queries that use OFFLINE_QUERY_OPTIONS from `path`, then keeps that file current. */
export async function persistOfflineQueries(
  queryClient: QueryClient,
  files: FileStorage,
  path: string
): Promise<Unsubscribe> {
  const options = {
    queryClient,
    persister: createFilePersister(files, path),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isStoredOffline },
  };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    saveTimer = undefined;
    // After a failed write the previous file stays valid, and the next change saves again.
    persistQueryClientSave(options).catch(() => undefined);
  }

  // The library removes an unreadable cache and rethrows. Its data is then fetched again.
  await persistQueryClientRestore(options).catch(() => undefined);
  // A save visits every query. Saving on each change, as persistQueryClientSubscribe does, would
  // make the invalidation after a long outbox quadratic.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isChange = type === 'updated' || type === 'removed';
    if (isChange && isStoredOffline(query)) saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(saveTimer);
  };
}
