import type { ReactNode } from 'react';
import { CommissionsPage } from '~/view/business';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function CommissionsRoute(): ReactNode {
  return <CommissionsPage />;
}
