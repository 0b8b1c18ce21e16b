import type { ApiQuery, ApiResponse, ApiSchemas } from '~/shared/api';

export type ReportRequest = ApiQuery<'/reports'>;
export type Report = ApiResponse<'/reports'>;
export type Statement = ApiSchemas['Statement'];
export type CurrencyStatement = ApiSchemas['CurrencyStatement'];
export type StatementEntry = ApiSchemas['StatementEntry'];
export type DailySummary = ApiSchemas['DailySummary'];
export type CurrencyActivity = ApiSchemas['CurrencyActivity'];

/** The kinds of turnover. Imported opening balances are listed apart from them. */
export const ACTIVITY_KINDS = [
  'deposits',
  'withdrawals',
  'exchangesIn',
  'exchangesOut',
  'transfers',
  'reversals',
] as const;

/** True if the range has no transactions. The report can still have balances. */
export function isReportEmpty(report: Report): boolean {
  return report.type === 'statement' ? report.entryCount === 0 : report.days.length === 0;
}
