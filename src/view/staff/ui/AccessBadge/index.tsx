import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessStatus, getAccessStatus, type StaffMember } from '~/entity/staff';
import { Badge } from '~/shared/ui';

const STYLES: Record<AccessStatus, Omit<ComponentProps<typeof Badge>, 'label'>> = {
  owner: { tone: 'accent' },
  active: { tone: 'accent' },
  disabled: { tone: 'neutral', icon: 'ban' },
  queued: { tone: 'note', icon: 'time-outline' },
  sent: { tone: 'note' },
  delayed: { tone: 'danger', icon: 'warning' },
  expired: { tone: 'danger' },
};

export function AccessBadge({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation('staff');
  const status = getAccessStatus(member);
  return <Badge label={t(`statuses.${status}`)} {...STYLES[status]} />;
}
