import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useSessionState } from '~/shared/session';
import { UiProvider } from '~/shared/ui';
import { AppLockGate } from '~/widget/appLock';

export { RouteErrorBoundary as ErrorBoundary } from '~/shared/ui';

export default function RootLayout(): ReactNode {
  const { status } = useSessionState();
  useEffect(() => SplashScreen.hide(), []);

  // The routes that mailed links open are not listed, so they exist in every session status.
  return (
    <AppLockGate>
      <UiProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === 'signed_in'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'needs_setup'}>
            <Stack.Screen name="business-setup" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signed_out'}>
            <Stack.Screen name="(auth)/sign-in" />
            <Stack.Screen name="(auth)/forgot-password" />
          </Stack.Protected>
        </Stack>
      </UiProvider>
    </AppLockGate>
  );
}
