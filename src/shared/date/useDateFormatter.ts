import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '~/shared/i18n';
import { type DateRange, getPresetRange } from './dateRange';
import { formatDate, formatDateRange, formatDateTime, formatDateWithWeekday } from './formatDate';
import { formatTime, getToday, type Instant } from './zonedTime';

interface DateFormatter {
  formatDate(date: string): string;
  formatDateRange(range: DateRange): string;
  formatTime(instant: Instant): string;
  formatDateTime(instant: Instant): string;
  /** Returns "Today", "Yesterday", or the date with its weekday. */
  formatDayHeading(date: string): string;
}

/** Binds the date formats to the interface language and the IANA `timeZone`. */
export function useDateFormatter(timeZone: string): DateFormatter {
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(
    () => ({
      formatDate: (date) => formatDate(date, language),
      formatDateRange: (range) => formatDateRange(range, language),
      formatTime: (instant) => formatTime(instant, timeZone),
      formatDateTime: (instant) => formatDateTime(instant, timeZone, language),
      formatDayHeading: (date) => {
        const today = getToday(timeZone);
        if (date === today) return t('dates.today');
        if (date === getPresetRange('yesterday', today).startDate) return t('dates.yesterday');
        return formatDateWithWeekday(date, language);
      },
    }),
    [language, t, timeZone]
  );
}
