import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDisplayedAccount } from '~/entity/balance';
import { isStatementTooLong, type Report, type ReportRequest, useReport } from '~/entity/report';
import { buildPreviewRows, listCurrencies, type PreviewRow } from '../lib/previewRows';
import { buildReportRequest, type ReportOptions } from '../lib/reportOptions';

interface ReportPreview {
  request: ReportRequest | null;
  query: UseQueryResult<Report>;
  report: Report | undefined;
  currencies: string[];
  currency: string | undefined;
  selectCurrency(currency: string): void;
  rows: PreviewRow[];
}

/** The preview shows one currency at a time. */
export function useReportPreview(options: ReportOptions): ReportPreview {
  // The server does not know an account that is still in the outbox.
  const isAccountPending = useDisplayedAccount(options.accountId)?.isPending;
  const request = buildReportRequest(
    isAccountPending ? { ...options, accountId: undefined } : options
  );
  const query = useReport(request);
  const report = isStatementTooLong(query.error) ? undefined : query.data;

  const [selectedCurrency, selectCurrency] = useState<string>();
  const currencies = useMemo(() => (report ? listCurrencies(report) : []), [report]);
  const currency = currencies.find((code) => code === selectedCurrency) ?? currencies[0];
  const rows = useMemo(
    () => (report && currency ? buildPreviewRows(report, currency) : []),
    [report, currency]
  );
  return { request, query, report, currencies, currency, selectCurrency, rows };
}
