import type { ReactNode } from 'react';
import { SignInPage } from '~/view/auth';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function SignInRoute(): ReactNode {
  return <SignInPage />;
}
