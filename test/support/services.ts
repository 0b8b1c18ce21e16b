import { timeoutManager } from '@tanstack/react-query';
import { createServices, type MemberServices, type Services } from '~/services';
import { FakePhone, type PhoneOptions } from '../fakePhone';
import { getBackend } from './backend';
import type { Member } from './office';

type Credentials = Pick<Member, 'email' | 'password'>;

export interface StartOptions {
  /** Signs in as this member and waits for the first sync. Otherwise the stored session resumes. */
  member?: Credentials;
  phone?: FakePhone;
}

export interface RunningServices {
  phone: FakePhone;
  services: Services;
  /** Throws unless a member is signed in. */
  getMemberServices(): MemberServices;
  /** Resolves once the worker has tried to send the outbox and to fetch the changes. */
  runSync(): Promise<void>;
}

// A query that is created after its services have stopped starts a five-minute garbage collection
// timer, which would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

const servicesByPhone = new Map<FakePhone, Services>();

export function createFakePhone(options?: PhoneOptions): FakePhone {
  return new FakePhone(getBackend(), options);
}

/** Ends the app's process on `phone`. Only stored data remains. */
function killApp(phone: FakePhone): void {
  phone.killProcess();
  servicesByPhone.get(phone)?.stopServices();
  servicesByPhone.delete(phone);
}

export function killAllApps(): void {
  for (const phone of servicesByPhone.keys()) killApp(phone);
}

export async function signIn(services: Services, { email, password }: Credentials): Promise<void> {
  const { session, memberStore, device } = services;
  const { deviceName } = device.appInfo;
  const { data } = await session.publicApi.post('/auth/login', { email, password, deviceName });
  await session.startSession(data);
  await memberStore.getState()?.syncWorker.requestSync();
}

/** Launches the app's services without any screen. On a phone that is in use, this is a restart. */
export async function startServices(options: StartOptions = {}): Promise<RunningServices> {
  const { member, phone = createFakePhone() } = options;
  killApp(phone);
  const services = await createServices(phone.launchDevice());
  servicesByPhone.set(phone, services);
  if (member) await signIn(services, member);

  function getMemberServices(): MemberServices {
    const memberServices = services.memberStore.getState();
    if (!memberServices) throw new Error('No member is signed in');
    return memberServices;
  }

  const runSync = (): Promise<void> => getMemberServices().syncWorker.requestSync();
  return { phone, services, getMemberServices, runSync };
}
