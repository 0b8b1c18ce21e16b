import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransactionFilters } from '~/entity/transaction';
import { useProfile } from '~/shared/session';
import { DateRangeSheet, Row, RowGroup, Screen, ScrollContent } from '~/shared/ui';
import { ExportBalancesSheet, ExportTransactionsSheet } from '~/widget/spreadsheetExport';

export function ExportPage(): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { timeZone } = useProfile().business;
  const [openSheet, setOpenSheet] = useState<'balances' | 'dates' | null>(null);
  const [filters, setFilters] = useState<TransactionFilters | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen title={t('export.title')}>
      <ScrollContent>
        <RowGroup title={t('export.balances.name')}>
          <Row
            icon="people-outline"
            label={t('export.balances.all')}
            description={t('export.balances.allHint')}
            onPress={() => setOpenSheet('balances')}
          />
        </RowGroup>
        <RowGroup
          title={t('export.transactions.name')}
          footnote={t('export.transactions.filterHint')}>
          <Row
            icon="receipt-outline"
            label={t('export.transactions.all')}
            onPress={() => setFilters({})}
          />
          <Row
            icon="calendar-outline"
            label={t('export.transactions.inRange')}
            onPress={() => setOpenSheet('dates')}
          />
        </RowGroup>
      </ScrollContent>
      <ExportBalancesSheet isOpen={openSheet === 'balances'} onClose={closeSheet} />
      <DateRangeSheet
        isOpen={openSheet === 'dates'}
        value={null}
        timeZone={timeZone}
        onChange={setFilters}
        onClose={closeSheet}
      />
      {filters && (
        <ExportTransactionsSheet isOpen filters={filters} onClose={() => setFilters(null)} />
      )}
    </Screen>
  );
}
