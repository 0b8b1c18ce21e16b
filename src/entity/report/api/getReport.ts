import { type ApiClient, ApiError } from '~/shared/api';
import type { Report, ReportRequest } from '../model/report';

// A statement of 20,000 entries is several megabytes.
const REPORT_TIMEOUT_MS = 60_000;

export async function getReport(api: ApiClient, params: ReportRequest): Promise<Report> {
  const { data } = await api.get<Report>('/reports', { params, timeout: REPORT_TIMEOUT_MS });
  return data;
}

export function isStatementTooLong(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_request' && error.field === 'endDate';
}
