import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '~/shared/session';
import { RowGroup } from '~/shared/ui';
import { LinkRow } from '../LinkRow';

export function RecordsSection(): ReactElement {
  const { t } = useTranslation(['settings', 'sync', 'approvals', 'spreadsheets']);
  const { isOwner } = usePermissions();

  return (
    <RowGroup title={t('sections.records')}>
      <LinkRow href="/sync" icon="sync-outline" label={t('sync:title')} />
      <LinkRow href="/approvals" icon="shield-checkmark-outline" label={t('approvals:title')} />
      {isOwner && (
        <LinkRow href="/import" icon="download-outline" label={t('spreadsheets:import.title')} />
      )}
      {isOwner && (
        <LinkRow href="/export" icon="share-outline" label={t('spreadsheets:export.title')} />
      )}
    </RowGroup>
  );
}
