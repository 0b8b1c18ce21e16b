import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '~/entity/auth';
import { isolateText } from '~/shared/i18n';
import { useSessionState } from '~/shared/session';
import { Button, EmptyState, Screen, ScrollContent } from '~/shared/ui';
import { useHomeNavigation } from '../../model/useHomeNavigation';

interface SignedOutGuardProps {
  /** Shown above the sign-out button. */
  warning: ReactNode;
  children: ReactNode;
}

/**
 * For a screen that a mailed link opens. Offers a sign-out while someone is signed in, and leaves
 * for the home screen once `children` have signed someone in.
 */
export function SignedOutGuard({ warning, children }: SignedOutGuardProps): ReactNode {
  const { t } = useTranslation('auth');
  const session = useSessionState();
  const signOut = useSignOut();
  const { homePath, leaveScreen } = useHomeNavigation();
  const isSignedOut = session.status === 'signed_out';
  const [wasSignedOut, setWasSignedOut] = useState(isSignedOut);
  if (isSignedOut && !wasSignedOut) setWasSignedOut(true);

  if (isSignedOut) return children;
  if (wasSignedOut) return <Redirect href={homePath} />;

  const message =
    session.status === 'signed_in'
      ? t('link.signedInAs', { name: isolateText(session.profile.staffMember.displayName) })
      : t('link.signedIn');

  return (
    <Screen
      hasBackButton={false}
      footer={
        <>
          <Button label={t('link.signOut')} onPress={signOut} />
          <Button variant="neutral" label={t('signOut.cancel')} onPress={leaveScreen} />
        </>
      }>
      <ScrollContent>
        <EmptyState icon="people-outline" title={t('link.title')} message={message} />
        {warning}
      </ScrollContent>
    </Screen>
  );
}
