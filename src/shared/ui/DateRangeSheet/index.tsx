import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DATE_RANGE_PRESETS,
  type DateRange,
  getPresetRange,
  getToday,
  useDateFormatter,
} from '~/shared/date';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Sheet, type SheetControlProps } from '../Sheet';
import { Text } from '../Text';
import { RangeCalendar } from './RangeCalendar';

interface DateRangeSheetProps extends SheetControlProps {
  value: DateRange | null;
  onChange(range: DateRange): void;
  /** The business's IANA time zone, which decides today's date. */
  timeZone: string;
}

function OpenDateRangeSheet({
  value,
  onChange,
  onClose,
  timeZone,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormatter(timeZone);
  const [selection, setSelection] = useState<Partial<DateRange>>(value ?? {});
  const today = getToday(timeZone);
  const { startDate, endDate = startDate } = selection;
  const selectedRange = startDate && endDate ? { startDate, endDate } : null;

  const applyRange = (range: DateRange): void => {
    onClose();
    onChange(range);
  };

  return (
    <Sheet
      isOpen
      title={t('calendar.title')}
      onClose={onClose}
      footer={
        <>
          <Text aria-live="polite" size="caption" color="muted" align="center">
            {selectedRange ? formatDateRange(selectedRange) : t('calendar.hint')}
          </Text>
          <Button
            label={t('actions.apply')}
            isDisabled={!selectedRange}
            onPress={() => selectedRange && applyRange(selectedRange)}
          />
        </>
      }>
      <ChipRow isScrollable>
        {DATE_RANGE_PRESETS.map((preset) => {
          const range = getPresetRange(preset, today);
          return (
            <Chip
              key={preset}
              label={t(`dates.${preset}`)}
              isSelected={range.startDate === startDate && range.endDate === endDate}
              onPress={() => applyRange(range)}
            />
          );
        })}
      </ChipRow>
      <RangeCalendar
        today={today}
        selection={selection}
        onChange={(change) => setSelection((current) => ({ ...current, ...change }))}
      />
    </Sheet>
  );
}

/** A preset applies at once. A range from the calendar applies with the Apply button. */
export function DateRangeSheet(props: DateRangeSheetProps): ReactElement | null {
  return props.isOpen ? <OpenDateRangeSheet {...props} /> : null;
}
