import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { LIGHT_COLORS, useThemeColors } from '~/shared/theme';
import { RowContent, type RowContentProps } from '../RowContent';
import { RowPressable } from '../RowPressable';

interface SwitchRowProps extends Pick<
  RowContentProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control. The switch only shows its state. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();

  return (
    <RowPressable
      role="switch"
      aria-label={content.label}
      aria-checked={value}
      accessibilityHint={content.description}
      disabled={content.isDisabled}
      onPress={() => onChange(!value)}>
      <RowContent
        {...content}
        trailing={
          <View aria-hidden className="pointer-events-none">
            <Switch
              value={value}
              disabled={content.isDisabled}
              trackColor={{ false: colors.outline, true: colors.accent }}
              thumbColor={LIGHT_COLORS.background}
            />
          </View>
        }
      />
    </RowPressable>
  );
}
