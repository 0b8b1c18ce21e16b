import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return <View className="gap-2 border-t border-line bg-background px-4 py-3" {...props} />;
}
