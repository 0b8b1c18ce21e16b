import type { ReactNode } from 'react';
import { PhonesPage } from '~/view/staff';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function PhonesRoute(): ReactNode {
  return <PhonesPage />;
}
