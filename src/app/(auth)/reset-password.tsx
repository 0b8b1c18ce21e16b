import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberServicesProvider } from '~/services';
import { ResetPasswordPage, SignedOutGuard } from '~/view/auth';
import { UnsentItemsWarning } from '~/widget/signOut';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function ResetPasswordRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <SignedOutGuard
      warning={
        <MemberServicesProvider>
          <UnsentItemsWarning />
        </MemberServicesProvider>
      }>
      <ResetPasswordPage key={code} code={code} />
    </SignedOutGuard>
  );
}
