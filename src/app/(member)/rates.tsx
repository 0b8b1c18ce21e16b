import type { ReactNode } from 'react';
import { RatesPage } from '~/view/rates';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function RatesRoute(): ReactNode {
  return <RatesPage />;
}
