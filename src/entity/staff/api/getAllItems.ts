import type { ApiClient } from '~/shared/api';

const MAX_PAGE_SIZE = 1_000;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  hasMore: boolean;
}

/** Fetches every page of the list at `path`. */
export async function getAllItems<Item>(
  api: ApiClient,
  path: string,
  cursor?: string | null
): Promise<Item[]> {
  const { data } = await api.get<Page<Item>>(path, { params: { cursor, limit: MAX_PAGE_SIZE } });
  if (!data.hasMore) return data.items;
  return [...data.items, ...(await getAllItems<Item>(api, path, data.nextCursor))];
}
