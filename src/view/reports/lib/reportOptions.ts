import { z } from 'zod';
import type { ReportRequest } from '~/entity/report';
import { type DateRange, getPresetRange } from '~/shared/date';

export const REPORT_TYPES = ['daily_summary', 'statement'] as const;

export interface ReportOptions extends DateRange {
  type: (typeof REPORT_TYPES)[number];
  /** Kept while the daily summary is shown, which ignores it. */
  accountId: string | undefined;
}

const typeSchema = z.enum(REPORT_TYPES);
const accountIdSchema = z.guid();
const rangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => startDate <= endDate);

/** Reads the route's parameters. A missing or invalid one takes its default. */
export function parseReportOptions(params: Record<string, unknown>, today: string): ReportOptions {
  const accountId = accountIdSchema.safeParse(params.accountId).data;
  return {
    type: typeSchema.safeParse(params.type).data ?? (accountId ? 'statement' : 'daily_summary'),
    accountId,
    ...(rangeSchema.safeParse(params).data ?? getPresetRange('thisMonth', today)),
  };
}

/** Returns null while a statement has no account. */
export function buildReportRequest({ accountId, ...options }: ReportOptions): ReportRequest | null {
  if (options.type === 'daily_summary') return options;
  return accountId ? { ...options, accountId } : null;
}
