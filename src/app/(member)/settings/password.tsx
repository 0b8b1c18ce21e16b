import type { ReactNode } from 'react';
import { ChangePasswordPage } from '~/view/auth';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ChangePasswordRoute(): ReactNode {
  return <ChangePasswordPage />;
}
