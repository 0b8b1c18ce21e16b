import type { UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '~/shared/device';
import { useDocumentContext } from '~/shared/html';
import { useLanguage } from '~/shared/i18n';
import { useApi } from '~/shared/session';
import { type FileSharing, useFileSharing } from '~/shared/sharing';
import { getReport } from '../api/getReport';
import { renderReport } from '../lib/renderReport';
import type { Report, ReportRequest } from './report';

/** The progress fraction covers the HTML. It stays at 1 while the phone renders the pages. */
export function useReportPdf(
  request: ReportRequest,
  previewQuery: UseQueryResult<Report>
): FileSharing {
  const api = useApi();
  const { documents } = useDevice();
  const context = useDocumentContext(useLanguage());

  return useFileSharing(async (onProgress) => {
    // The preview keeps its old figures while a refetch runs or has failed. Those are not printed.
    const isPreviewCurrent = previewQuery.isSuccess && !previewQuery.isFetching;
    const report = isPreviewCurrent ? previewQuery.data : await getReport(api, request);
    const { source, fileName } = await renderReport(report, context, onProgress);
    onProgress(1);
    return documents.printToPdf(source, fileName);
  });
}
