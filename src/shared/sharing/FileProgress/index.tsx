import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from '~/shared/ui';

interface FileProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The progress of creating or transferring a file, under the name of the current step. */
export function FileProgress({ label, fraction }: FileProgressProps): ReactElement {
  return (
    <View className="gap-2 pb-1">
      <Text aria-live="polite" size="caption" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
