import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StaffMember, useUpdateStaffMember } from '~/entity/staff';
import { ErrorBanner, RowGroup, SwitchRow } from '~/shared/ui';

export function PermissionSection({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation('staff');
  const { mutate: updateMember, isPending, variables, error } = useUpdateStaffMember(member.id);

  return (
    <>
      <RowGroup title={t('permissions')} footnote={t('permissionsHint')}>
        <SwitchRow
          label={t('canVoid.label')}
          description={t('canVoid.description')}
          value={isPending ? variables.canVoid === true : member.canVoid}
          onChange={(canVoid) => {
            if (!isPending) updateMember({ canVoid });
          }}
        />
      </RowGroup>
      <ErrorBanner error={error} />
    </>
  );
}
