import type { DisplayedTransaction, Transaction } from '~/entity/transaction';

/** `key` is a `clientId`, a `YYYY-MM-DD` date or a status, and is unique in the list. */
export type HistoryItem =
  | { kind: 'transaction'; key: string; transaction: DisplayedTransaction }
  | { kind: 'day_heading'; key: string }
  | { kind: 'status_heading'; key: 'failed' | 'pending' }
  | { kind: 'spinner'; key: 'spinner' };

/**
 * Lists the failed items, the pending ones, then `saved` by day. Both arguments are newest first.
 * An item that is saved but has not left the outbox yet appears once, as saved.
 */
export function buildHistoryItems(
  unsent: DisplayedTransaction[],
  saved: Transaction[]
): HistoryItem[] {
  const items: HistoryItem[] = [];
  const appendTransaction = (transaction: DisplayedTransaction): void => {
    items.push({ kind: 'transaction', key: transaction.clientId, transaction });
  };

  const savedClientIds = new Set(saved.map(({ clientId }) => clientId));
  for (const status of ['failed', 'pending'] as const) {
    const group = unsent.filter(
      (transaction) => transaction.status === status && !savedClientIds.has(transaction.clientId)
    );
    if (group.length > 0) items.push({ kind: 'status_heading', key: status });
    group.forEach(appendTransaction);
  }

  saved.forEach((transaction, index) => {
    const { postingDate } = transaction;
    if (postingDate !== saved[index - 1]?.postingDate) {
      items.push({ kind: 'day_heading', key: postingDate });
    }
    appendTransaction(transaction);
  });
  return items;
}
