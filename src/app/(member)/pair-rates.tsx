import type { ReactNode } from 'react';
import { PairRatesPage } from '~/view/rates';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function PairRatesRoute(): ReactNode {
  return <PairRatesPage />;
}
