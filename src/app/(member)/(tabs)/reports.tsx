import type { ReactNode } from 'react';
import { ReportsPage } from '~/view/reports';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ReportsRoute(): ReactNode {
  return <ReportsPage />;
}
