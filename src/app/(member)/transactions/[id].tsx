import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TransactionPage } from '~/view/transactions';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function TransactionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TransactionPage id={id} />;
}
