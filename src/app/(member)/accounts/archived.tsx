import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ArchivedAccountsPage } from '~/view/accounts';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ArchivedAccountsRoute(): ReactNode {
  const { query } = useLocalSearchParams<{ query?: string }>();
  return <ArchivedAccountsPage initialQuery={query} />;
}
