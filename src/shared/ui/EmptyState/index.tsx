import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import type { Tone } from '../lib/tones';
import { Text } from '../Text';
import { Title } from '../Title';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-6 py-10">
      <IconCircle name={icon} tone={tone} size={72} />
      <Title align="center" className="mt-2">
        {title}
      </Title>
      {!!message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {!!children && <View className="mt-4 min-w-48 max-w-full gap-2">{children}</View>}
    </View>
  );
}
