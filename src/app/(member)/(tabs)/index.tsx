import type { ReactNode } from 'react';
import { AccountsPage } from '~/view/accounts';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function AccountsRoute(): ReactNode {
  return <AccountsPage />;
}
