import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Report, type ReportRequest, useReportPdf } from '~/entity/report';
import { FileProgress } from '~/shared/sharing';
import { Button, ErrorBanner } from '~/shared/ui';

/** The part of the bar that the HTML fills. The phone reports no progress while it renders pages. */
const HTML_PROGRESS_FRACTION = 0.6;

interface ExportPdfButtonProps {
  request: ReportRequest;
  query: UseQueryResult<Report>;
}

export function ExportPdfButton({ request, query }: ExportPdfButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const { shareFile, isPreparing, progressFraction, error } = useReportPdf(request, query);

  return (
    <>
      <ErrorBanner error={error} />
      {isPreparing && (
        <FileProgress
          label={t(progressFraction < 1 ? 'pdf.layingOut' : 'pdf.rendering')}
          fraction={progressFraction * HTML_PROGRESS_FRACTION}
        />
      )}
      <Button
        icon="share-outline"
        label={t('pdf.export')}
        isLoading={isPreparing}
        onPress={shareFile}
      />
    </>
  );
}
