import type { ReactNode } from 'react';
import { SettingsPage } from '~/view/settings';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function SettingsRoute(): ReactNode {
  return <SettingsPage />;
}
