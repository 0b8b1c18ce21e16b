import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditAccountPage } from '~/view/accounts';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function EditAccountRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditAccountPage accountId={id} />;
}
