import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  return <View className={isInset ? 'mx-4 h-px bg-line' : 'h-px bg-line'} />;
}
