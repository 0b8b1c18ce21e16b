import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TransactionFormPage, type TransactionFormParams } from '~/view/transactionForm';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function TransactionFormRoute(): ReactNode {
  const params = useLocalSearchParams<TransactionFormParams>();
  return <TransactionFormPage {...params} />;
}
