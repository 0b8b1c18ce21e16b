import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StaffMember, useInviteStaffMember } from '~/entity/staff';
import { Banner, Button, ErrorBanner, showToast, Text } from '~/shared/ui';

export function InvitationSection({ member }: { member: StaffMember }): ReactElement | null {
  const { t } = useTranslation('staff');
  const { mutate: inviteMember, isPending, error } = useInviteStaffMember();
  const { email } = member;
  const status = member.invitationMailStatus ?? 'expired';
  if (member.status !== 'invited' || !email) return null;
  const needsAttention = status === 'delayed' || status === 'expired';
  const message = t(`invitations.${status}`);

  return (
    <>
      {needsAttention ? (
        <Banner variant="warning" message={message} />
      ) : (
        <Text color="muted">{message}</Text>
      )}
      <ErrorBanner error={error} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('invite.resend')}
        isLoading={isPending}
        onPress={() => inviteMember(email, { onSuccess: () => showToast(t('invite.resent')) })}
      />
    </>
  );
}
