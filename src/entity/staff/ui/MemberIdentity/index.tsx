import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconCircle, joinClasses, Text } from '~/shared/ui';
import type { StaffMember } from '../../model/staffMember';

function Avatar({ member }: { member: StaffMember }): ReactElement {
  const [initial] = member.displayName;
  if (!initial) return <IconCircle name="mail-outline" tone="neutral" size={48} />;
  const isActive = member.status === 'active';

  return (
    <View
      aria-hidden
      className={joinClasses(
        'size-12 items-center justify-center rounded-full',
        isActive ? 'bg-accent' : 'bg-muted/10'
      )}>
      <Text
        size="heading"
        font="strong"
        color={isActive ? 'onAccent' : 'muted'}
        allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

interface MemberIdentityProps {
  member: StaffMember;
  /** Badges, shown under the email address. */
  children?: ReactNode;
}

/** The avatar, name and email address, laid out for a `flex-row` parent. */
export function MemberIdentity({ member, children }: MemberIdentityProps): ReactElement {
  const hasName = member.displayName !== '';

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Avatar member={member} />
      <View className="flex-1">
        {hasName && <Text font="strong">{member.displayName}</Text>}
        <Text
          {...(hasName ? { size: 'caption', color: 'muted' } : { font: 'strong' })}
          style={{ writingDirection: 'ltr' }}>
          {member.email}
        </Text>
        {!!children && <View className="mt-1.5 flex-row flex-wrap gap-1.5">{children}</View>}
      </View>
    </View>
  );
}
