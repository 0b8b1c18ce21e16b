import type { ReactNode } from 'react';
import { BusinessDetailsPage } from '~/view/business';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function BusinessDetailsRoute(): ReactNode {
  return <BusinessDetailsPage />;
}
