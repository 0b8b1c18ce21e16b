import type { ReactNode } from 'react';
import { useSessionState } from '~/shared/session';
import { BusinessSetupPage } from '~/view/business';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function BusinessSetupRoute(): ReactNode {
  const session = useSessionState();
  return session.status === 'needs_setup' && <BusinessSetupPage api={session.api} />;
}
