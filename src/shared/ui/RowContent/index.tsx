import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  trailing?: ReactNode;
}

/** The layout shared by `Row`, `SwitchRow` and `OptionRow`. */
export function RowContent({
  label,
  description,
  value,
  icon,
  isDestructive = false,
  isDisabled = false,
  trailing,
}: RowContentProps): ReactElement {
  const labelColor = isDestructive ? 'danger' : 'foreground';
  const iconColor = isDestructive ? 'danger' : 'accent';

  return (
    <View className="min-h-row flex-row items-center gap-3 px-4 py-2.5">
      {icon && <Icon name={icon} color={isDisabled ? 'muted' : iconColor} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color={isDisabled ? 'muted' : labelColor} className="max-w-full">
            {label}
          </Text>
          {!!value && (
            <Text color="muted" className="max-w-full">
              {value}
            </Text>
          )}
        </View>
        {!!description && (
          <Text size="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
