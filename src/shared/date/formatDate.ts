import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { he } from 'date-fns/locale/he';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import type { Language } from '~/shared/i18n';
import type { DateRange } from './dateRange';
import { formatTime, getDateInZone, type Instant } from './zonedTime';

const DATE_STYLES = {
  en: { locale: enUS, dayAndMonth: 'd MMM', weekday: 'EEEEEE', comma: ',' },
  ar: { locale: ar, dayAndMonth: 'd MMMM', weekday: 'EEEEE', comma: '،' },
  he: { locale: he, dayAndMonth: 'd בMMMM', weekday: 'EEEEE', comma: ',' },
};

/** Formats a `YYYY-MM-DD` date as "8 Jan 2027". */
export function formatDate(date: string, language: Language): string {
  const { locale, dayAndMonth } = DATE_STYLES[language];
  return format(parseISO(date), `${dayAndMonth} yyyy`, { locale });
}

/** Formats a `YYYY-MM-DD` date as "Friday, 8 Jan 2027". */
export function formatDateWithWeekday(date: string, language: Language): string {
  const { locale, comma } = DATE_STYLES[language];
  return `${format(parseISO(date), 'EEEE', { locale })}${comma} ${formatDate(date, language)}`;
}

/** Formats `instant` as "8 Jan 2027, 14:05" in the IANA `timeZone`. */
export function formatDateTime(instant: Instant, timeZone: string, language: Language): string {
  const date = formatDate(getDateInZone(instant, timeZone), language);
  return `${date}${DATE_STYLES[language].comma} ${formatTime(instant, timeZone)}`;
}

/** Formats a range as "1 Jan – 8 Jan 2027". A shared year or date appears once. */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  if (startDate === endDate) return formatDate(endDate, language);
  const { locale, dayAndMonth } = DATE_STYLES[language];
  const start = parseISO(startDate);
  const isSameYear = start.getFullYear() === parseISO(endDate).getFullYear();
  const startText = isSameYear
    ? format(start, dayAndMonth, { locale })
    : formatDate(startDate, language);
  return `${startText} – ${formatDate(endDate, language)}`;
}

/** Returns the month names from January and the short weekday names from Sunday. */
export function getCalendarNames(language: Language): { months: string[]; weekdays: string[] } {
  const { locale, weekday } = DATE_STYLES[language];
  return {
    months: Array.from({ length: 12 }, (_, index) =>
      format(new Date(2000, index), 'LLLL', { locale })
    ),
    weekdays: Array.from({ length: 7 }, (_, index) =>
      format(setDay(new Date(), index), weekday, { locale })
    ),
  };
}
