import { QueryObserver } from '@tanstack/react-query';
import { fakeApi, flushPromises, recordTransaction } from '~test/support';
import { startTellerPhone } from './startTellerPhone';

let app;
let phone;
beforeEach(async () => {
  app = await startTellerPhone();
  phone = app.phone;
});

const getSyncStatus = () => app.getServices().syncWorker.store.getState();

async function depositAsOwner(amountMinor) {
  const fields = { type: 'deposit', accountId: app.account.id, currency: 'USD', amountMinor };
  await recordTransaction(app.owner, fields);
  await flushPromises();
}

/** Mounts a query of `topic`, and returns a mock that counts its refetches. */
async function observeTopic(topic) {
  const queryFn = jest.fn(() => 'data');
  const options = { queryKey: [topic, 'test'], queryFn };
  new QueryObserver(app.getServices().queryClient, options).subscribe(() => undefined);
  await flushPromises();
  return queryFn.mockClear();
}

test.each([
  ['reconnect', () => phone.network.setConnected(true)],
  ['foreground', () => phone.setAppStatus('active')],
  ['a heartbeat', () => fakeApi.sendHeartbeat()],
  ['an event', () => depositAsOwner(1)],
  ['the backoff timer', () => jest.advanceTimersByTime(1_000)],
])('a pending item is sent on %s', async (_, triggerSync) => {
  phone.network.failRequests('drop_request', { route: 'POST /transactions', count: 1 });
  await app.confirmTransaction();
  expect(app.getItems()).toHaveLength(1);

  await triggerSync();
  await flushPromises();
  expect(app.getItems()).toEqual([]);
});

test("another member's transaction arrives without any timer", async () => {
  await depositAsOwner(700);

  expect(app.getUsdBalance()).toBe(700);
});

test('changes still arrive on a network that blocks WebSockets', async () => {
  phone.network.areSocketsBlocked = true;
  await app.restartApp();
  const queryFn = await observeTopic('transactions');
  await depositAsOwner(700);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(app.getUsdBalance()).toBe(700);
  expect(queryFn).toHaveBeenCalled();
});

test('an event refetches only the queries of its topic', async () => {
  const [ratesFn, staffFn] = await Promise.all(['rates', 'staff'].map(observeTopic));
  await app.owner.api.put('/rates', { base: 'USD', quotes: { EUR: '0.8' } });
  await flushPromises();

  expect(ratesFn).toHaveBeenCalledTimes(1);
  expect(staffFn).not.toHaveBeenCalled();
});

test('a permission granted while the phone was offline arrives after it reconnects', async () => {
  phone.network.setConnected(false);
  await app.owner.api.patch(`/staff/${app.teller.staffId}`, { canVoid: true });
  phone.network.setConnected(true);
  await flushPromises();

  expect(app.getProfile().staffMember.canVoid).toBe(true);
});

test('a failed fetch of the profile is repeated', async () => {
  phone.network.failRequests('drop_request', { route: 'GET /me', count: 1 });
  await app.owner.api.patch('/business', { name: 'Renamed' });
  await flushPromises();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.getProfile().business.name).toBe('Renamed');
});

test.each([
  ['captive_portal', true],
  ['drop_request', true],
  ['unavailable', false],
])('after %s, isOffline is %s until a cycle succeeds', async (fault, isOffline) => {
  phone.network.failRequests(fault, { count: 1 });
  await app.runSync();
  expect(getSyncStatus()).toMatchObject({ isOffline, error: expect.any(Error) });

  await app.runSync();
  expect(getSyncStatus()).toMatchObject({ isOffline: false, error: null });
});
