import type { ReactNode } from 'react';
import { ImportPage } from '~/view/spreadsheets';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ImportRoute(): ReactNode {
  return <ImportPage />;
}
