import type { ReactNode } from 'react';
import { CurrenciesPage } from '~/view/business';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function CurrenciesRoute(): ReactNode {
  return <CurrenciesPage />;
}
