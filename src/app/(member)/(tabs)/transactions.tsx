import type { ReactNode } from 'react';
import { TransactionsPage } from '~/view/transactions';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function TransactionsRoute(): ReactNode {
  return <TransactionsPage />;
}
