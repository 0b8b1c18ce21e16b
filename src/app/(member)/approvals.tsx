import type { ReactNode } from 'react';
import { ApprovalsPage } from '~/view/approvals';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ApprovalsRoute(): ReactNode {
  return <ApprovalsPage />;
}
