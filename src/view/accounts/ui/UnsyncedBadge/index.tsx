import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '~/shared/ui';

export function UnsyncedBadge(): ReactElement {
  const { t } = useTranslation('accounts');
  return <Badge tone="note" icon="time-outline" label={t('unsynced')} />;
}
