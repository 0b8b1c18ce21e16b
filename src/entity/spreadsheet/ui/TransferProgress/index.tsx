import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from '~/shared/ui';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The progress of an upload or a download, under the name of its current step. */
export function TransferProgress({ label, fraction }: TransferProgressProps): ReactElement {
  return (
    <View className="gap-2 pb-1">
      <Text aria-live="polite" size="caption" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
