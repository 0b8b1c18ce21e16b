import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberIdentity, useStaff } from '~/entity/staff';
import { Card, EmptyState, QueryFallback, Screen, ScrollContent, Text } from '~/shared/ui';
import { OfflineNotice } from '~/widget/offlineNotice';
import { AccessBadge } from '../AccessBadge';
import { AccessButton } from './AccessButton';
import { InvitationSection } from './InvitationSection';
import { PermissionSection } from './PermissionSection';

export function StaffMemberPage({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation('staff');
  const staff = useStaff();
  const member = staff.data?.find(({ id, role }) => id === staffId && role !== 'owner');

  if (!member) {
    return (
      <Screen title={t('memberTitle')}>
        {staff.data ? (
          <EmptyState icon="person-outline" tone="neutral" title={t('memberNotFound')} />
        ) : (
          <QueryFallback query={staff} />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={t('memberTitle')} footer={<AccessButton member={member} />}>
      <ScrollContent onRefresh={staff.refetch}>
        <OfflineNotice />
        <Card className="flex-row">
          <MemberIdentity member={member}>
            <AccessBadge member={member} />
          </MemberIdentity>
        </Card>
        <InvitationSection member={member} />
        {member.status === 'disabled' ? (
          <Text color="muted">{t('disabledHint')}</Text>
        ) : (
          <PermissionSection member={member} />
        )}
      </ScrollContent>
    </Screen>
  );
}
