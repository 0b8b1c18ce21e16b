import { randomUUID } from 'node:crypto';
import { buildReportRequest, parseReportOptions } from '../lib/reportOptions';

const TODAY = '2026-03-10';
const THIS_MONTH = { startDate: '2026-03-01', endDate: TODAY };

test.each([
  {},
  { type: 'ledger', accountId: 'undefined' },
  { startDate: '2026-02-01' },
  { startDate: '2026-02-30', endDate: TODAY },
  { startDate: TODAY, endDate: '2026-01-01' },
])('%j gives the daily summary of this month', (params) => {
  expect(parseReportOptions(params, TODAY)).toEqual({ type: 'daily_summary', ...THIS_MONTH });
});

test('an account selects the statement', () => {
  expect(parseReportOptions({ accountId: randomUUID() }, TODAY).type).toBe('statement');
});

test('the request for a daily summary leaves out the chosen account', () => {
  const options = { type: 'daily_summary', accountId: randomUUID(), ...THIS_MONTH };

  expect(buildReportRequest(options)).not.toHaveProperty('accountId');
});
