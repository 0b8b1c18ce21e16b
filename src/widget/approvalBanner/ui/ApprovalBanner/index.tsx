import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingApprovalRequests } from '~/entity/approval';
import { NoticeBar } from '~/shared/notice';
import { usePermissions } from '~/shared/session';

/** Counts the undecided approval requests. Renders nothing if there are none. */
export function ApprovalBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation('approvals');
  const { isOwner } = usePermissions();
  const count = usePendingApprovalRequests().data?.length ?? 0;
  if (count === 0) return null;

  return (
    <NoticeBar
      variant={isOwner ? 'action' : 'quiet'}
      icon={isOwner ? 'shield-checkmark' : 'hourglass-outline'}
      message={t(isOwner ? 'banner.owner' : 'banner.staff', { count })}
      onPress={() => router.navigate('/approvals')}
      className={className}
    />
  );
}
