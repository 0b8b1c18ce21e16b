import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

/** Both ends are inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

const PRESET_BOUNDS: Record<DateRangePreset, (today: Date) => [start: Date, end: Date]> = {
  today: (today) => [today, today],
  yesterday: (today) => [subDays(today, 1), subDays(today, 1)],
  last7Days: (today) => [subDays(today, 6), today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  thisYear: (today) => [startOfYear(today), today],
};

/** Returns the `YYYY-MM-DD` date of `localDate` in the phone's time zone. */
export function formatIsoDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  const [start, end] = PRESET_BOUNDS[preset](parseISO(today));
  return { startDate: formatIsoDate(start), endDate: formatIsoDate(end) };
}
