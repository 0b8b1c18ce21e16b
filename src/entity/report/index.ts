export { isStatementTooLong } from './api/getReport';
export { createEntryDescriber, type DescribeEntry } from './lib/createEntryDescriber';
export {
  ACTIVITY_KINDS,
  type CurrencyActivity,
  type DailySummary,
  isReportEmpty,
  type Report,
  type ReportRequest,
  type Statement,
  type StatementEntry,
} from './model/report';
export { useReport } from './model/useReport';
export { useReportPdf } from './model/useReportPdf';
