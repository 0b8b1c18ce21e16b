import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SingleChoiceProps } from '../lib/choice';
import { joinClasses } from '../lib/joinClasses';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';

/** The window width that each tab needs at the default text size. */
const MIN_WIDTH_PER_TAB = 80;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns =
    options.length > 3 && width < options.length * MIN_WIDTH_PER_TAB * fontScale;

  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-[26px] bg-surface p-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              'min-h-touch grow justify-center rounded-full border-2 border-surface px-0.5',
              hasTwoColumns && 'basis-1/2',
              isSelected && 'bg-accent'
            )}>
            <Text
              size="caption"
              font="strong"
              color={isSelected ? 'onAccent' : 'muted'}
              align="center">
              {option.label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}
