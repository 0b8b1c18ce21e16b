import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberIdentity, type StaffMember } from '~/entity/staff';
import { Badge, Icon, RowPressable } from '~/shared/ui';
import { AccessBadge } from '../AccessBadge';

const ROW_CLASSES = 'flex-row items-center gap-3 px-4 py-3';

export function StaffRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation('staff');
  const isOwner = member.role === 'owner';
  const identity = (
    <MemberIdentity member={member}>
      <AccessBadge member={member} />
      {member.canVoid && !isOwner && member.status !== 'disabled' && (
        <Badge label={t('canVoid.badge')} />
      )}
    </MemberIdentity>
  );

  // The owner's access cannot be changed.
  if (isOwner) {
    return (
      <View accessible className={ROW_CLASSES}>
        {identity}
      </View>
    );
  }
  return (
    <RowPressable
      className={ROW_CLASSES}
      onPress={() => router.navigate(`/settings/staff/${member.id}`)}>
      {identity}
      <Icon name="chevron-forward" size={18} color="outline" />
    </RowPressable>
  );
}
