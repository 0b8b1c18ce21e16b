import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StaffSession, useRevokeSession } from '~/entity/staff';
import { useDateFormatter } from '~/shared/date';
import { useProfile } from '~/shared/session';
import { Card, ConfirmSheet, DetailRow, showToast } from '~/shared/ui';

interface RevokeSheetProps {
  session: StaffSession;
  onClose(): void;
}

export function RevokeSheet({ session, onClose }: RevokeSheetProps): ReactElement {
  const { t } = useTranslation('staff');
  const { formatDateTime } = useDateFormatter(useProfile().business.timeZone);
  const { mutate: revokeSession, isPending, error } = useRevokeSession(session.id);

  function handleSuccess(): void {
    showToast(t('phones.revoked'));
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('phones.revokeTitle')}
      message={t('phones.revokeMessage')}
      confirmLabel={t('phones.revoke')}
      isLoading={isPending}
      error={error}
      onClose={onClose}
      onConfirm={() => revokeSession(undefined, { onSuccess: handleSuccess })}>
      <Card>
        <DetailRow label={t('phones.member')}>{session.displayName}</DetailRow>
        <DetailRow label={t('phones.device')}>
          {session.deviceName || t('phones.unknownDevice')}
        </DetailRow>
        <DetailRow label={t('phones.signedIn')}>{formatDateTime(session.createdAt)}</DetailRow>
        <DetailRow label={t('phones.lastUsed')}>{formatDateTime(session.lastUsedAt)}</DetailRow>
      </Card>
    </ConfirmSheet>
  );
}
