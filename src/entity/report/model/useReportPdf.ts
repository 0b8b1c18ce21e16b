import { useQueryClient } from '@tanstack/react-query';
import { useDevice } from '~/shared/device';
import { useDocumentContext } from '~/shared/html';
import { useLanguage } from '~/shared/i18n';
import { useApi } from '~/shared/session';
import { type FileSharing, useFileSharing } from '~/shared/sharing';
import { renderReport } from '../lib/renderReport';
import type { ReportRequest } from './report';
import { buildReportQuery } from './useReport';

/** The progress fraction covers the HTML. It stays at 1 while the phone renders the pages. */
export function useReportPdf(request: ReportRequest): FileSharing {
  const api = useApi();
  const queryClient = useQueryClient();
  const { documents } = useDevice();
  const context = useDocumentContext(useLanguage());

  return useFileSharing(async (onProgress) => {
    const query = buildReportQuery(api, request);
    // The preview shows its previous figures while it refetches, and those must not be printed.
    const staleTime = queryClient.isFetching({ queryKey: query.queryKey }) ? 0 : Infinity;
    const report = await queryClient.query({ ...query, staleTime });
    const { source, fileName } = await renderReport(report, context, onProgress);
    onProgress(1);
    return documents.printToPdf(source, fileName);
  });
}
