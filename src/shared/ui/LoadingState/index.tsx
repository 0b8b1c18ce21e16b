import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../Spinner';
import { Text } from '../Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <Spinner size="large" />
      {!!message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}
