import type { ReactNode } from 'react';
import { ExportPage } from '~/view/spreadsheets';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ExportRoute(): ReactNode {
  return <ExportPage />;
}
