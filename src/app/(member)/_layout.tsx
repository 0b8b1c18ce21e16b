import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberServicesProvider } from '~/services';
import { SheetHost } from '~/shared/ui';

// A deep link opens above the tabs, so that Back leads to them.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactNode {
  return (
    <MemberServicesProvider>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetHost>
    </MemberServicesProvider>
  );
}
