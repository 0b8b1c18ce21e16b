import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReceiptPage } from '~/view/receipts';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ReceiptRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <ReceiptPage clientId={clientId} />;
}
