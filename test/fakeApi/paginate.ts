const DEFAULT_LIMIT = 50;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
  hasMore: boolean;
}

interface PageQuery {
  get(name: 'cursor' | 'limit'): string | null | undefined;
}

export function getLimit(query: PageQuery): number {
  return Number(query.get('limit') ?? DEFAULT_LIMIT);
}

export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null, hasMore: false };
}

/** The cursor is the id of the previous page's last item. */
export function paginateItems<Item extends { id: string }>(
  sortedItems: Item[],
  query: PageQuery
): Page<Item> {
  const cursor = query.get('cursor');
  const startIndex = sortedItems.findIndex(({ id }) => id === cursor) + 1;
  const items = sortedItems.slice(startIndex, startIndex + getLimit(query));
  const hasMore = startIndex + items.length < sortedItems.length;
  return { items, hasMore, nextCursor: hasMore ? (items.at(-1)?.id ?? null) : null };
}
