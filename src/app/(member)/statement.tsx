import type { ReactNode } from 'react';
import { ReportsPage } from '~/view/reports';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

/** The Reports tab as a stack screen, so that Back returns to the account. */
export default function StatementRoute(): ReactNode {
  return <ReportsPage isTab={false} />;
}
