import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { type Tone, TONES } from '../lib/tones';
import { Text } from '../Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];

  // The outer row keeps a column parent from stretching the pill.
  return (
    <View className="max-w-full flex-row">
      <View
        className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5 ${backgroundClass}`}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text size="caption" font="strong" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
