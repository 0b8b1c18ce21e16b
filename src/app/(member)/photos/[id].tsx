import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoViewerPage } from '~/view/transactions';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function PhotoViewerRoute(): ReactNode {
  const { id, clientId } = useLocalSearchParams<{ id: string; clientId: string }>();
  return <PhotoViewerPage photoId={id} clientId={clientId} />;
}
