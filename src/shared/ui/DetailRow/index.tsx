import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

interface DetailRowProps {
  label: string;
  /** Emphasizes a total. */
  isStrong?: boolean;
  /** Text, or an element such as `Amount`. It moves under `label` when the two do not fit. */
  children: ReactNode;
}

export function DetailRow({ label, isStrong = false, children }: DetailRowProps): ReactElement {
  const font = isStrong ? 'strong' : 'regular';

  return (
    <View
      accessible
      role="row"
      className="flex-row flex-wrap items-center justify-end gap-x-4 py-1.5">
      <Text font={font} color={isStrong ? 'foreground' : 'muted'} className="max-w-full grow">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text font={font} className="max-w-full">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
