import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NoticeBar } from '~/shared/notice';
import { useSyncNotice } from '../../model/useSyncNotice';

/** Reports the connection and the outbox. Renders nothing while both are in order. */
export function SyncBanner({ className }: { className?: string }): ReactElement | null {
  const notice = useSyncNotice();
  if (!notice) return null;
  return <NoticeBar {...notice} onPress={() => router.navigate('/sync')} className={className} />;
}
