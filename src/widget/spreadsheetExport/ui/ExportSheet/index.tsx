import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutboxState } from '~/entity/outbox';
import { type SpreadsheetRequest, useSpreadsheetDownload } from '~/entity/spreadsheet';
import { FileProgress } from '~/shared/sharing';
import { Banner, Button, ErrorBanner, Sheet, Text } from '~/shared/ui';

interface ExportSheetProps {
  title: string;
  message: string;
  request: SpreadsheetRequest;
  onClose(): void;
}

/** Mount it only while it is open, so that closing it abandons the export. */
export function ExportSheet({ title, message, request, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { shareFile, isPreparing, progressFraction, error } = useSpreadsheetDownload(request);
  const hasUnsyncedItems = useOutboxState(
    ({ items, colleagueItems }) => items.length + colleagueItems.length > 0
  );

  const footer = (
    <>
      {isPreparing && (
        <FileProgress
          // The server sends the first byte when the file is complete.
          label={t(progressFraction === 0 ? 'export.preparing' : 'export.downloading')}
          fraction={progressFraction}
        />
      )}
      <Button
        icon="share-outline"
        label={t('export.submit')}
        isLoading={isPreparing}
        onPress={shareFile}
      />
    </>
  );

  return (
    <Sheet isOpen title={title} footer={footer} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {hasUnsyncedItems && (
        <Banner variant="note" icon="time-outline" message={t('export.unsynced')} />
      )}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
