import { useCallback } from 'react';
import { useSeenIds } from '~/shared/notice';
import { useOutboxState } from './outboxContext';

interface UnseenUnreadableRecords {
  unseenCount: number;
  markRecordsSeen(): void;
}

/** An unreadable record stays in storage, so the banner reports it only until it has been seen. */
export function useUnseenUnreadableRecords(): UnseenUnreadableRecords {
  const keys = useOutboxState((state) => state.unreadableRecords.map((record) => record.key));
  const { seenIds, replaceSeenIds } = useSeenIds('unreadable-records');
  const markRecordsSeen = useCallback(() => replaceSeenIds(keys), [keys, replaceSeenIds]);

  const unseenKeys = seenIds === undefined ? [] : keys.filter((key) => !seenIds?.includes(key));
  return { unseenCount: unseenKeys.length, markRecordsSeen };
}
