import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '~/entity/sync';
import { Banner } from '~/shared/ui';

/** For a screen whose changes do not go through the outbox. Renders nothing while online. */
export function OfflineNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return <Banner variant="info" icon="cloud-offline-outline" message={message ?? t('offline')} />;
}
