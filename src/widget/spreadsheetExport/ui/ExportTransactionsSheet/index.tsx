import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransactionFilters } from '~/entity/transaction';
import { getToday } from '~/shared/date';
import { useProfile } from '~/shared/session';
import type { SheetControlProps } from '~/shared/ui';
import { ExportSheet } from '../ExportSheet';

export function ExportTransactionsSheet({
  isOpen,
  onClose,
  filters,
}: SheetControlProps & { filters: TransactionFilters }): ReactElement | null {
  const { t } = useTranslation('spreadsheets');
  const { name, timeZone } = useProfile().business;
  if (!isOpen) return null;

  const { startDate, endDate } = filters;
  const dates = startDate && endDate ? `${startDate}_${endDate}` : getToday(timeZone);
  const fileStem = [t('export.transactions.name'), name, dates].join(' - ');
  const scope = Object.values(filters).some(Boolean) ? 'filteredMessage' : 'message';

  return (
    <ExportSheet
      title={t('export.transactions.title')}
      message={`${t(`export.transactions.${scope}`)} ${t('export.transactions.voidedHint')}`}
      request={{ path: '/exports/transactions', params: filters, fileStem }}
      onClose={onClose}
    />
  );
}
