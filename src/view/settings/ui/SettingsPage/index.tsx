import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberIdentity } from '~/entity/staff';
import { useDevice } from '~/shared/device';
import { usePermissions, useProfile } from '~/shared/session';
import { Badge, Card, Screen, ScrollContent, Text } from '~/shared/ui';
import { OwnerSections } from './OwnerSections';
import { PhoneSection } from './PhoneSection';
import { RecordsSection } from './RecordsSection';
import { SignInSection } from './SignInSection';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { version } = useDevice().appInfo;
  const { staffMember, business } = useProfile();
  const { isOwner } = usePermissions();

  return (
    <Screen isTab title={t('common:tabs.settings')} subtitle={business.name}>
      <ScrollContent>
        <Card className="flex-row">
          <MemberIdentity member={staffMember}>
            <Badge tone="accent" label={t(`roles.${staffMember.role}`)} />
          </MemberIdentity>
        </Card>
        <PhoneSection />
        {isOwner && <OwnerSections />}
        <RecordsSection />
        <SignInSection />
        <Text size="caption" color="muted" align="center" className="pt-3">
          {t('version', { version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
