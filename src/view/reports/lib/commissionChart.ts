import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { DailySummary } from '~/entity/report';
import { listActiveDays } from './previewRows';

interface ChartBar {
  date: string;
  commissionMinor: bigint;
  center: number;
  height: number;
}

/** Positions and heights are fractions of the chart's size, from its first day and its top. */
export interface ChartLayout {
  dayCount: number;
  baseline: number;
  /** One for each day with a non-zero commission. A negative one extends below the baseline. */
  bars: ChartBar[];
  highestBar: ChartBar;
}

/** Returns null if the range is one day, or earned no commission in `currency`. */
export function buildChartLayout(summary: DailySummary, currency: string): ChartLayout | null {
  const getDayIndex = (date: string): number =>
    differenceInCalendarDays(parseISO(date), parseISO(summary.startDate));
  const dayCount = getDayIndex(summary.endDate) + 1;
  const days = listActiveDays(summary, currency)
    .map(({ date, activity }) => ({ date, commissionMinor: BigInt(activity.commissionMinor) }))
    .filter(({ commissionMinor }) => commissionMinor !== 0n);
  if (dayCount === 1 || days.length === 0) return null;

  // Floating point only scales the bars. Displayed amounts stay exact.
  const values = days.map(({ commissionMinor }) => Number(commissionMinor));
  const maxValue = Math.max(0, ...values);
  const valueRange = maxValue - Math.min(0, ...values);
  const bars = days.map((day) => ({
    ...day,
    center: (getDayIndex(day.date) + 0.5) / dayCount,
    height: Math.abs(Number(day.commissionMinor)) / valueRange,
  }));
  const highestBar = bars.reduce((highest, bar) =>
    bar.commissionMinor > highest.commissionMinor ? bar : highest
  );
  return { dayCount, baseline: maxValue / valueRange, bars, highestBar };
}

export function findNearestBar({ bars }: ChartLayout, position: number): ChartBar {
  const getDistance = ({ center }: ChartBar): number => Math.abs(center - position);
  return bars.reduce((nearest, bar) => (getDistance(bar) < getDistance(nearest) ? bar : nearest));
}
