import type { ApiClient, ApiQuery } from '~/shared/api';
import type { LocalFile, Network } from '~/shared/device';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface SpreadsheetRequest {
  path: '/exports/balances' | '/exports/transactions' | '/imports/template';
  params?: ApiQuery<'/exports/transactions'>;
  /** The file's name without its extension. */
  fileStem: string;
}

interface DownloadOptions {
  api: ApiClient;
  network: Network;
  onProgress(fraction: number): void;
}

export async function downloadSpreadsheet(
  { path, params, fileStem }: SpreadsheetRequest,
  { api, network, onProgress }: DownloadOptions
): Promise<LocalFile> {
  // A download cannot refresh its token or report an error code, and it would save a captive
  // portal's page as the file. An ordinary request first covers all three.
  await api.get('/me');

  return network.downloadFile({
    url: api.getUri({ url: path, params }),
    headers: { Authorization: await api.getAuthorizationHeader() },
    name: `${fileStem}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    onProgress(receivedByteCount, totalByteCount) {
      if (totalByteCount) onProgress(receivedByteCount / totalByteCount);
    },
  });
}
