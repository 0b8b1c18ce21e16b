import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '~/entity/staff';
import { Button, Screen } from '~/shared/ui';
import { InviteSheet } from '../InviteSheet';
import { QueryList } from '../QueryList';
import { StaffRow } from './StaffRow';

export function StaffPage(): ReactElement {
  const { t } = useTranslation('staff');
  const staff = useStaff();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="person-add-outline"
          label={t('invite.title')}
          onPress={() => setIsInviting(true)}
        />
      }>
      <QueryList
        query={staff}
        introduction={t('introduction')}
        renderRow={(member) => <StaffRow member={member} />}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
