import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useSessionState } from '~/shared/session';
import { UiProvider } from '~/shared/ui';

export default function RootLayout(): ReactNode {
  const { status } = useSessionState();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signed_in'}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needs_setup'}>
          <Stack.Screen name="business-setup" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signed_out'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </UiProvider>
  );
}
