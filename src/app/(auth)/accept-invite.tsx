import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberServicesProvider } from '~/services';
import { AcceptInvitationPage, SignedOutGuard } from '~/view/auth';
import { UnsentItemsWarning } from '~/widget/signOut';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function AcceptInvitationRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <SignedOutGuard
      warning={
        <MemberServicesProvider>
          <UnsentItemsWarning />
        </MemberServicesProvider>
      }>
      <AcceptInvitationPage key={code} code={code} />
    </SignedOutGuard>
  );
}
