import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RatesLoader } from '~/entity/rate';
import { MemberServicesProvider } from '~/services';
import { usePermissions } from '~/shared/session';
import { SheetHost } from '~/shared/ui';
import { ApprovalAlerts } from '~/view/approvals';
import { RefusalAlert } from '~/view/sync';

// A deep link opens above the tabs, so that Back leads to them.
export const unstable_settings = { anchor: '(tabs)' };

const OWNER_ROUTES = [
  'rates',
  'pair-rates',
  'statement',
  'import',
  'export',
  'settings/business',
  'settings/currencies',
  'settings/commissions',
  'settings/staff/index',
  'settings/staff/[id]',
  'settings/phones',
];

function MemberStack(): ReactNode {
  const { isOwner } = usePermissions();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {/* From iOS 26 a swipe anywhere goes back, which would compete with dragging a photo. */}
      <Stack.Screen name="photos/[id]" options={{ fullScreenGestureEnabled: false }} />
      <Stack.Protected guard={isOwner}>
        {OWNER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
    </Stack>
  );
}

export default function MemberLayout(): ReactNode {
  return (
    <MemberServicesProvider>
      <SheetHost>
        <MemberStack />
        <RatesLoader />
        <ApprovalAlerts />
        <RefusalAlert />
      </SheetHost>
    </MemberServicesProvider>
  );
}
