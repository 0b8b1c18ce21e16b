import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { type Tone, TONES } from '../lib/tones';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'accent', size = 40 }: IconCircleProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${backgroundClass}`}
      style={{ width: size, height: size }}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
