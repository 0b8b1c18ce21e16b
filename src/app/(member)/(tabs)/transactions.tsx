import type { ReactNode } from 'react';
import { LoadingState } from '~/shared/ui';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function TransactionsRoute(): ReactNode {
  return <LoadingState />;
}
