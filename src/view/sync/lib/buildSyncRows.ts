import type { OutboxItem, OutboxState } from '~/entity/outbox';

type SyncSection = 'failed' | 'colleague' | 'pending';

export type SyncRow =
  | { type: 'heading'; key: string; section: SyncSection; itemCount: number }
  | { type: SyncSection; key: string; item: OutboxItem };

function buildSection(section: SyncSection, items: OutboxItem[]): SyncRow[] {
  if (items.length === 0) return [];
  return [
    { type: 'heading', key: section, section, itemCount: items.length },
    ...items.map((item) => ({ type: section, key: item.id, item })),
  ];
}

/** Lists the sections that need a decision first, each in send order. */
export function buildSyncRows({ items, colleagueItems }: OutboxState): SyncRow[] {
  const failedItems = items.filter((item) => item.failure);
  const pendingItems = items.filter((item) => !item.failure);
  return [
    ...buildSection('failed', failedItems),
    ...buildSection('colleague', colleagueItems),
    ...buildSection('pending', pendingItems),
  ];
}
