import type { ReactElement } from 'react';
import { Icon } from '../Icon';
import { RowContent, type RowContentProps } from '../RowContent';
import { RowPressable } from '../RowPressable';

const ICON_NAMES = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps extends Pick<
  RowContentProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  role?: keyof typeof ICON_NAMES;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  role = 'radio',
  isSelected,
  onPress,
  ...content
}: OptionRowProps): ReactElement {
  const iconName = ICON_NAMES[role][isSelected ? 'selected' : 'unselected'];
  const iconColor = isSelected && !content.isDisabled ? 'accent' : 'outline';

  return (
    <RowPressable
      role={role}
      aria-label={content.label}
      aria-checked={isSelected}
      accessibilityHint={content.description}
      disabled={content.isDisabled}
      onPress={() => onPress()}>
      <RowContent {...content} trailing={<Icon name={iconName} size={24} color={iconColor} />} />
    </RowPressable>
  );
}
