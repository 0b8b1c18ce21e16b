export type { SpreadsheetRequest } from './api/downloadSpreadsheet';
export { useSpreadsheetDownload } from './model/useSpreadsheetDownload';
export { TransferProgress } from './ui/TransferProgress';
