import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { joinClasses } from '../lib/joinClasses';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
  /** An active filter: the chip shows a cross, and `onPress` removes it. */
  isRemovable?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isRemovable = false,
  isSelected = isRemovable,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'accent' : 'foreground';

  return (
    <ScalePressable
      role={role}
      aria-label={isRemovable ? t('actions.removeItem', { name: label }) : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-touch max-w-full justify-center py-1">
      <View
        className={joinClasses(
          'min-h-10 flex-row items-center gap-1.5 rounded-full border-2 px-3.5',
          isSelected ? 'border-accent bg-accent-soft' : 'border-surface bg-surface'
        )}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text size="caption" font="strong" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={16} color={color} />}
      </View>
    </ScalePressable>
  );
}
