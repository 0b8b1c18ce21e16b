import { useTranslation } from 'react-i18next';
import { useOutboxState, useUnseenUnreadableRecords } from '~/entity/outbox';
import { useIsOffline } from '~/entity/sync';
import { type NoticeBarProps, useDelayedFlag } from '~/shared/notice';

/** An online Confirm leaves the outbox well within this time, so it never shows the banner. */
const PENDING_DELAY_MS = 3_000;

type SyncNotice = Pick<NoticeBarProps, 'variant' | 'icon' | 'message'>;

export function useSyncNotice(): SyncNotice | null {
  const { t } = useTranslation('sync');
  const isOffline = useIsOffline();
  const { unseenCount: unreadableCount } = useUnseenUnreadableRecords();
  const { itemCount, failedCount, colleagueCount } = useOutboxState((state) => ({
    itemCount: state.items.length,
    failedCount: state.items.filter((item) => item.failure).length,
    colleagueCount: state.colleagueItems.length,
  }));
  const pendingCount = itemCount - failedCount;
  const isDelayed = useDelayedFlag(pendingCount > 0, PENDING_DELAY_MS);
  const isPendingShown = isDelayed || (isOffline && pendingCount > 0);

  const message = [
    failedCount > 0 && t('counts.failed', { count: failedCount }),
    unreadableCount > 0 && t('counts.unreadable', { count: unreadableCount }),
    isOffline && t('status.offline'),
    isPendingShown && t('counts.pending', { count: pendingCount }),
    colleagueCount > 0 && t('counts.colleague', { count: colleagueCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  if (!message) return null;
  if (failedCount + unreadableCount > 0) return { variant: 'error', icon: 'alert-circle', message };
  if (colleagueCount > 0) return { variant: 'action', icon: 'file-tray-full', message };
  return { variant: 'quiet', icon: isOffline ? 'cloud-offline-outline' : 'time-outline', message };
}
