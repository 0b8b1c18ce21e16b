import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PendingTransactionPage } from '~/view/transactions';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function PendingTransactionRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <PendingTransactionPage clientId={clientId} />;
}
