import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StaffMember, useUpdateStaffMember } from '~/entity/staff';
import { isolateText } from '~/shared/i18n';
import { Button, ConfirmSheet, ErrorBanner } from '~/shared/ui';

/** Enables a disabled member, and disables any other after a confirmation. */
export function AccessButton({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation('staff');
  const { mutate: updateMember, isPending, error, reset } = useUpdateStaffMember(member.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      {!isConfirming && <ErrorBanner error={error} />}
      {member.status === 'disabled' ? (
        <Button
          label={t('enable')}
          isLoading={isPending}
          onPress={() => updateMember({ status: 'active' })}
        />
      ) : (
        <Button
          variant="dangerText"
          label={t('disable.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('disable.title')}
        message={
          member.displayName
            ? t('disable.memberMessage', { name: isolateText(member.displayName) })
            : t('disable.invitationMessage')
        }
        confirmLabel={t('disable.confirm')}
        isLoading={isPending}
        error={error}
        onClose={closeSheet}
        onConfirm={() => updateMember({ status: 'disabled' }, { onSuccess: closeSheet })}
      />
    </>
  );
}
