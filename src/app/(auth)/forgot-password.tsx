import type { ReactNode } from 'react';
import { ForgotPasswordPage } from '~/view/auth';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ForgotPasswordRoute(): ReactNode {
  return <ForgotPasswordPage />;
}
