import '../global.css';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { createServices, type Services, ServicesProvider } from '~/services';
import type { DeviceAdapters } from '~/shared/device';
import { FONT_ASSETS } from '~/shared/theme';

const routes = require.context('./app');

// The root layout hides the splash screen once it has rendered.
void SplashScreen.preventAutoHideAsync();

export function AppRoot({ device }: { device: DeviceAdapters }): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    const startup = createServices(device);
    void startup.then(setServices);
    return () => void startup.then((started) => started.stopServices());
  }, [device]);

  if (!services || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
