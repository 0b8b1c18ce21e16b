import type { ReactNode } from 'react';
import { NotFoundPage } from '~/view/auth';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundPage />;
}
