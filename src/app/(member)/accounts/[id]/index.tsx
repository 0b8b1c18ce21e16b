import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountDetailPage } from '~/view/accounts';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function AccountDetailRoute(): ReactNode {
  const { id, recordedId } = useLocalSearchParams<{ id: string; recordedId?: string }>();
  return <AccountDetailPage key={id} accountId={id} recordedId={recordedId} />;
}
