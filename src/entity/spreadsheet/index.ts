export type { SpreadsheetRequest } from './api/downloadSpreadsheet';
export { createImport, previewImport } from './api/imports';
export {
  type ImportAccount,
  type ImportPreview,
  type ImportProblem,
  type ImportResult,
  MAX_IMPORT_MEBIBYTES,
} from './model/import';
export { useSpreadsheetDownload } from './model/useSpreadsheetDownload';
