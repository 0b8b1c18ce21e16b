import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { SingleChoiceProps } from '../lib/choice';

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: SingleChoiceProps<Value> & { isScrollable?: boolean }): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
