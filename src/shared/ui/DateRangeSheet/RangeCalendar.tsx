import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import CalendarPicker, { type CustomDatesStylesFunc } from 'react-native-calendar-picker';
import { type DateRange, formatIsoDate, getCalendarNames } from '~/shared/date';
import { useLanguage } from '~/shared/i18n';
import { FONT_SIZES, useThemeColors } from '~/shared/theme';
import { Icon } from '../Icon';

const MAX_CALENDAR_WIDTH = 420;

// The library rounds the left of the first day and the right of the last, in either direction.
const RANGE_END_CORNERS: ViewStyle = {
  borderTopLeftRadius: 12,
  borderTopRightRadius: 12,
  borderBottomLeftRadius: 12,
  borderBottomRightRadius: 12,
};

// The library's days are 30 px touch targets.
const getDayStyles: CustomDatesStylesFunc = () => ({
  containerStyle: { minHeight: 46 },
  style: { minHeight: 44, minWidth: '100%' },
});

interface RangeCalendarProps {
  today: string;
  selection: Partial<DateRange>;
  /** Receives one end of the range at a time. */
  onChange(change: Partial<DateRange>): void;
}

// The library represents a day as its local noon.
const parseAsLocalNoon = (date: string): Date => parseISO(`${date}T12:00`);

export function RangeCalendar({ today, selection, onChange }: RangeCalendarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useThemeColors();
  const width = Math.min(useWindowDimensions().width, MAX_CALENDAR_WIDTH);
  const [initialDate] = useState(() => parseAsLocalNoon(selection.endDate ?? today));
  const rangeEndStyle = { ...RANGE_END_CORNERS, borderWidth: 2, borderColor: colors.accent };
  const emphasizedText = { color: colors.accent, fontWeight: '600' } as const;

  return (
    <CalendarPicker
      {...getCalendarNames(language)}
      allowRangeSelection
      allowBackwardRangeSelect

      width={width}
      initialDate={initialDate}
      customDatesStyles={getDayStyles}
      selectedStartDate={selection.startDate && parseAsLocalNoon(selection.startDate).getTime()}
      selectedEndDate={selection.endDate && parseAsLocalNoon(selection.endDate).getTime()}
      onDateChange={(localNoon: Date | null, changedEnd) => {
        const date = localNoon ? formatIsoDate(localNoon) : undefined;
        onChange(changedEnd === 'START_DATE' ? { startDate: date } : { endDate: date });
      }}
      previousComponent={<Icon name="chevron-back" label={t('calendar.previous')} />}
      nextComponent={<Icon name="chevron-forward" label={t('calendar.next')} />}
      headerWrapperStyle={{ paddingHorizontal: 12 }}
      selectMonthTitle=""
      selectYearTitle={t('calendar.selectYear')}
      textStyle={{ color: colors.foreground, fontSize: FONT_SIZES.body }}
      monthTitleStyle={{ fontWeight: '600' }}
      yearTitleStyle={{ fontWeight: '600' }}
      dayLabelsWrapper={{ borderTopWidth: 0, borderColor: colors.line }}
      customDayHeaderStyles={() => ({
        textStyle: { color: colors.muted, fontSize: FONT_SIZES.caption },
      })}

      todayBackgroundColor={colors.surface}
      todayTextStyle={emphasizedText}
      selectedDayTextStyle={emphasizedText}
      selectedRangeStyle={{ backgroundColor: colors.accentSoft }}
      selectedRangeStartStyle={rangeEndStyle}
      selectedRangeEndStyle={rangeEndStyle}
    />
  );
}
