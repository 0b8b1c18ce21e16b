import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StaffSession, useStaffSessions } from '~/entity/staff';
import { Screen } from '~/shared/ui';
import { QueryList } from '../QueryList';
import { PhoneRow } from './PhoneRow';
import { RevokeSheet } from './RevokeSheet';

export function PhonesPage(): ReactElement {
  const { t } = useTranslation('staff');
  const sessions = useStaffSessions();
  const [selectedSession, setSelectedSession] = useState<StaffSession | null>(null);

  return (
    <Screen title={t('phones.title')}>
      <QueryList
        query={sessions}
        introduction={t('phones.introduction')}
        renderRow={(session) => (
          <PhoneRow session={session} onPress={() => setSelectedSession(session)} />
        )}
      />
      {selectedSession && (
        <RevokeSheet session={selectedSession} onClose={() => setSelectedSession(null)} />
      )}
    </Screen>
  );
}
