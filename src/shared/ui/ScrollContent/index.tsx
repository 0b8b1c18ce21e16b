import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useRefreshControl } from '../lib/useRefreshControl';

interface ScrollContentProps {
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      contentContainerClassName="grow gap-3 px-4 pb-6 pt-2"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      {children}
    </ScrollView>
  );
}
