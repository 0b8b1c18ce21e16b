import type { ReactNode } from 'react';
import { StaffPage } from '~/view/staff';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function StaffRoute(): ReactNode {
  return <StaffPage />;
}
