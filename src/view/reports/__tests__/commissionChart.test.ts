import { buildActivity, buildSummary } from '~test/support/reports';
import { buildChartLayout, findNearestBar } from '../lib/commissionChart';

function buildDay(date, commissionsByCurrency) {
  const currencies = Object.entries(commissionsByCurrency).map(([currency, commissionMinor]) =>
    buildActivity(currency, { commissionMinor })
  );
  return { date, currencies };
}

const summary = buildSummary({
  days: [
    buildDay('2026-03-01', { USD: '-100', JPY: '90000' }),
    buildDay('2026-03-04', { EUR: '0' }),
    buildDay('2026-03-10', { USD: '300' }),
  ],
});

test('the bars hold one currency, at the position of their day', () => {
  expect(buildChartLayout(summary, 'USD').bars).toEqual([
    { date: '2026-03-01', commissionMinor: -100n, center: 0.05, height: 0.25 },
    { date: '2026-03-10', commissionMinor: 300n, center: 0.95, height: 0.75 },
  ]);
});

test('the baseline leaves room for a negative commission', () => {
  expect(buildChartLayout(summary, 'USD').baseline).toBe(0.75);
});

test('a currency without commission has no chart', () => {
  expect(buildChartLayout(summary, 'EUR')).toBeNull();
});

test('a position between two bars selects the nearer one', () => {
  expect(findNearestBar(buildChartLayout(summary, 'USD'), 0.4).date).toBe('2026-03-01');
});
