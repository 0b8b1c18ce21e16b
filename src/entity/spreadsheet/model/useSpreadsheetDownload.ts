import { useDevice } from '~/shared/device';
import { useLanguage } from '~/shared/i18n';
import { useApi } from '~/shared/session';
import { type FileSharing, useFileSharing } from '~/shared/sharing';
import { downloadSpreadsheet, type SpreadsheetRequest } from '../api/downloadSpreadsheet';

/** Downloads a spreadsheet in the interface language, then opens the share sheet. */
export function useSpreadsheetDownload(request: SpreadsheetRequest): FileSharing {
  const api = useApi();
  const { network } = useDevice();
  const params = { ...request.params, language: useLanguage() };

  return useFileSharing((onProgress) =>
    downloadSpreadsheet({ ...request, params }, { api, network, onProgress })
  );
}
