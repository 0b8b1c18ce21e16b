import { useState } from 'react';
import { type OutboxItem, useOutbox, useOutboxState } from '~/entity/outbox';
import { useIsSyncStalled } from '~/entity/sync';
import { useDevice } from '~/shared/device';

interface UnseenFailures {
  failedItems: OutboxItem[];
  markFailuresSeen(): void;
}

/**
 * Returns the failed items that the member has not been alerted to. After a dismissal, failures
 * from the rest of a draining outbox are returned together once the drain ends or stalls.
 */
export function useUnseenFailures(): UnseenFailures {
  const outbox = useOutbox();
  const { crashReports } = useDevice();
  // Closes the alert at once, also if `isSeen` cannot be stored.
  const [dismissedItems, setDismissedItems] = useState<ReadonlySet<OutboxItem>>(new Set());
  const [lastDrainingItem, setLastDrainingItem] = useState<OutboxItem>();

  const isStalled = useIsSyncStalled();
  const failedItems = useOutboxState(({ items }) => {
    if (lastDrainingItem && !isStalled && items.includes(lastDrainingItem)) return [];
    return items.filter((item) => item.failure?.isSeen === false && !dismissedItems.has(item));
  });

  // Sequential, so that a Confirm does not wait behind every write for the outbox's lock.
  async function storeSeenFlags(): Promise<void> {
    for (const { id } of failedItems) await outbox.markFailureSeen(id);
  }

  function markFailuresSeen(): void {
    setDismissedItems(new Set([...dismissedItems, ...failedItems]));
    setLastDrainingItem(outbox.store.getState().items.findLast((item) => !item.failure));
    storeSeenFlags().catch(crashReports.reportError);
  }

  return { failedItems, markFailuresSeen };
}
