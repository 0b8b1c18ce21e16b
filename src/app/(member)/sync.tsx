import type { ReactNode } from 'react';
import { SyncPage } from '~/view/sync';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function SyncRoute(): ReactNode {
  return <SyncPage />;
}
