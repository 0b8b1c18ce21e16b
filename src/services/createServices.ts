import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { type AppLock, startAppLock } from '~/entity/lock';
import { createQueryClient } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { createI18n } from '~/shared/i18n';
import { createSession, type Session } from '~/shared/session';
import { createMemberServices, type MemberServices } from './createMemberServices';

export interface Services {
  device: DeviceAdapters;
  i18n: I18n;
  session: Session;
  appLock: AppLock;
  /** For the screens before the tabs. Each signed-in member has a client of their own. */
  queryClient: QueryClient;
  /** Holds null unless a member of a business is signed in. */
  memberStore: StoreApi<MemberServices | null>;
  /** Stops every request, timer and socket. Stored data is untouched. */
  stopServices(): void;
}

/** Builds one running instance of the app from stored data, without waiting for the network. */
export async function createServices(device: DeviceAdapters): Promise<Services> {
  const memberStore = createStore<MemberServices | null>(() => null);

  function stopMemberServices(): void {
    memberStore.getState()?.stopServices();
    memberStore.setState(null, true);
    device.crashReports.setStaffId(null);
  }

  const session: Session = createSession(device, {
    async onSignIn(api, { staffMember }) {
      device.crashReports.setStaffId(staffMember.id);
      const { refreshProfile } = session;
      memberStore.setState(
        await createMemberServices({ device, api, staffMember, refreshProfile }),
        true
      );
    },
    onSignOut: stopMemberServices,
  });

  // The language comes first, because a change of layout direction reloads the app.
  const i18n = await createI18n(device);
  // If stored data cannot be read, the app opens signed out. Signing in rebuilds the cache.
  await session.restoreSession().catch(device.crashReports.reportError);
  const appLock = await startAppLock(device, session, i18n);
  const queryClient = createQueryClient();

  function stopServices(): void {
    appLock.stopLock();
    stopMemberServices();
    session.cancelRequests();
    queryClient.clear();
  }

  return { device, i18n, session, appLock, queryClient, memberStore, stopServices };
}
