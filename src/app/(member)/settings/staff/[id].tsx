import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffMemberPage } from '~/view/staff';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function StaffMemberRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffMemberPage key={id} staffId={id} />;
}
