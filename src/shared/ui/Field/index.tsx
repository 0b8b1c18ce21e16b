import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../lib/announcements';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
}

/** Puts a label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <View className="gap-1.5">
      <Text size="caption" font="strong" color="muted">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" size="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
