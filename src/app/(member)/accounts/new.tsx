import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewAccountPage } from '~/view/accounts';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function NewAccountRoute(): ReactNode {
  const { name, retryId } = useLocalSearchParams<{ name?: string; retryId?: string }>();
  return <NewAccountPage key={retryId} initialName={name} retryId={retryId} />;
}
