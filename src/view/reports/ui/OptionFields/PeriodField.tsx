import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type DateRange, getPresetRange, getToday, useDateFormatter } from '~/shared/date';
import { useProfile } from '~/shared/session';
import { Chip, ChipRow, DateRangeSheet, SelectField } from '~/shared/ui';

const PRESET_NAMES = ['today', 'yesterday', 'thisMonth', 'lastMonth', 'thisYear'] as const;

interface PeriodFieldProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function PeriodField({ range, onChange }: PeriodFieldProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { timeZone } = useProfile().business;
  const { formatDateRange } = useDateFormatter(timeZone);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = getToday(timeZone);
  const presets = PRESET_NAMES.map((name) => ({ name, ...getPresetRange(name, today) }));
  // On the first of a month, several presets have the same range.
  const selectedPreset = presets.find(
    ({ startDate, endDate }) => startDate === range.startDate && endDate === range.endDate
  );

  return (
    <View className="gap-1">
      <SelectField
        icon="calendar-outline"
        label={t('period')}
        value={formatDateRange(range)}
        onPress={() => setIsCalendarOpen(true)}
      />
      <ChipRow isScrollable role="radiogroup" aria-label={t('common:calendar.title')}>
        {presets.map(({ name, ...presetRange }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`common:dates.${name}`)}
            isSelected={name === selectedPreset?.name}
            onPress={() => onChange(presetRange)}
          />
        ))}
      </ChipRow>
      <DateRangeSheet
        isOpen={isCalendarOpen}
        value={range}
        timeZone={timeZone}
        onChange={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </View>
  );
}
