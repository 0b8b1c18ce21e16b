import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TransactionFilters } from '~/entity/transaction';
import { IconButton, Row, RowGroup, Sheet } from '~/shared/ui';
import { ExportTransactionsSheet } from '~/widget/spreadsheetExport';

export function ExportButton({ filters }: { filters: TransactionFilters }): ReactElement {
  const { t } = useTranslation('transactions');
  const [openSheet, setOpenSheet] = useState<'formats' | 'spreadsheet' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const openReports = (): void => {
    const { accountId, startDate, endDate } = filters;
    closeSheet();
    router.navigate({ pathname: '/reports', params: { accountId, startDate, endDate } });
  };

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('export.title')}
        onPress={() => setOpenSheet('formats')}
      />
      <Sheet isOpen={openSheet === 'formats'} onClose={closeSheet} title={t('export.title')}>
        <RowGroup>
          <Row
            icon="document-text-outline"
            label={t('export.report')}
            description={t('export.reportHint')}
            onPress={openReports}
          />
          <Row
            icon="grid-outline"
            label={t('export.spreadsheet')}
            description={t('export.spreadsheetHint')}
            onPress={() => setOpenSheet('spreadsheet')}
          />
        </RowGroup>
      </Sheet>
      <ExportTransactionsSheet
        isOpen={openSheet === 'spreadsheet'}
        onClose={closeSheet}
        filters={filters}
      />
    </>
  );
}
