import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getToday } from '~/shared/date';
import { useProfile } from '~/shared/session';
import type { SheetControlProps } from '~/shared/ui';
import { ExportSheet } from '../ExportSheet';

export function ExportBalancesSheet({ isOpen, onClose }: SheetControlProps): ReactElement | null {
  const { t } = useTranslation('spreadsheets');
  const { name, timeZone } = useProfile().business;
  if (!isOpen) return null;

  const fileStem = [t('export.balances.name'), name, getToday(timeZone)].join(' - ');
  return (
    <ExportSheet
      title={t('export.balances.title')}
      message={t('export.balances.message')}
      request={{ path: '/exports/balances', fileStem }}
      onClose={onClose}
    />
  );
}
