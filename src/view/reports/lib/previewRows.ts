import type { CurrencyActivity, DailySummary, Report, StatementEntry } from '~/entity/report';

export type PreviewRow =
  | { kind: 'entry'; entry: StatementEntry; currency: string }
  | { kind: 'heading'; section: 'staff' | 'days' }
  | { kind: 'staff'; name: string; activity: CurrencyActivity }
  | { kind: 'day'; date: string; activity: CurrencyActivity };

export function findByCurrency<Item extends { currency: string }>(
  items: Item[],
  currency: string
): Item | undefined {
  return items.find((item) => item.currency === currency);
}

/** Lists the currencies with transactions in the range, then those that only have a balance. */
export function listCurrencies(report: Report): string[] {
  const items =
    report.type === 'statement'
      ? [...report.currencies.filter(({ entries }) => entries.length > 0), ...report.currencies]
      : [...report.totals, ...report.positions];
  return [...new Set(items.map(({ currency }) => currency))];
}

export function listActiveDays(
  summary: DailySummary,
  currency: string
): { date: string; activity: CurrencyActivity }[] {
  return summary.days.flatMap(({ date, currencies }) => {
    const activity = findByCurrency(currencies, currency);
    return activity ? [{ date, activity }] : [];
  });
}

function buildSummaryRows(summary: DailySummary, currency: string): PreviewRow[] {
  const staffRows = summary.staff.flatMap(({ displayName, currencies }): PreviewRow[] => {
    const activity = findByCurrency(currencies, currency);
    return activity ? [{ kind: 'staff', name: displayName, activity }] : [];
  });
  if (staffRows.length === 0) return [];

  const rows: PreviewRow[] = [{ kind: 'heading', section: 'staff' }, ...staffRows];
  if (summary.startDate === summary.endDate) return rows;
  return [
    ...rows,
    { kind: 'heading', section: 'days' },
    ...listActiveDays(summary, currency).map((day) => ({ kind: 'day' as const, ...day })),
  ];
}

/** Returns the rows under the preview's totals for one currency. */
export function buildPreviewRows(report: Report, currency: string): PreviewRow[] {
  if (report.type === 'daily_summary') return buildSummaryRows(report, currency);
  const entries = findByCurrency(report.currencies, currency)?.entries ?? [];
  return entries.map((entry) => ({ kind: 'entry', entry, currency }));
}
