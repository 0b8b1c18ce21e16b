import { fakeApi, getServerTransactions } from '~test/support';
import { startTellerPhone } from './startTellerPhone';

const SEND = { route: 'POST /transactions' };

let app;
let network;
beforeEach(async () => {
  app = await startTellerPhone();
  network = app.phone.network;
});

test('a refused item fails with its reason and leaves the balance', async () => {
  await app.confirmTransaction({ type: 'withdrawal' });

  expect(app.getItems()).toMatchObject([{ failure: { code: 'negative_balance', isSeen: false } }]);
  expect(app.getUsdBalance()).toBe(0);
});

test('a failed item is not sent again and blocks no later item', async () => {
  await app.confirmTransaction({ type: 'withdrawal' });
  await app.confirmTransaction({ type: 'deposit' });
  await app.runSync();

  expect(await getServerTransactions(app.owner)).toMatchObject([{ type: 'deposit' }]);
});

test.each([
  'drop_request',
  'drop_response',
  'timeout',
  'unauthenticated',
  'rate_limited',
  'unavailable',
])('an item stays pending through repeated %s, then is saved once', async (fault) => {
  const stopFault = network.failRequests(fault, SEND);
  await app.confirmTransaction();
  await app.runSync(6);
  expect(app.getItems()).toMatchObject([{ failure: null }]);

  stopFault();
  await app.runSync();
  expect(app.getItems()).toEqual([]);
  expect(await getServerTransactions(app.owner)).toHaveLength(1);
});

test('staff_disabled leaves the item pending', async () => {
  const { outbox } = app.getServices();
  network.failRequests('staff_disabled', SEND);
  await app.confirmTransaction();

  expect(outbox.store.getState().items).toMatchObject([{ failure: null }]);
});

test('a refusal of the token refresh leaves the item pending', async () => {
  fakeApi.expireAccessTokens();
  network.failRequests('invalid_request', { route: 'POST /auth/refresh' });
  await app.confirmTransaction();

  expect(app.getItems()).toMatchObject([{ failure: null }]);
});

describe.each([
  ['internal_error', 'internal_error'],
  ['captive_portal', 'unexpected_response'],
])('%s', (fault, code) => {
  test('fails the item on the fifth attempt if the server is healthy', async () => {
    network.failRequests(fault, SEND);
    await app.confirmTransaction();
    await app.runSync(3);
    expect(app.getItems()).toMatchObject([{ failure: null }]);

    await app.runSync();
    expect(app.getItems()).toMatchObject([{ failure: { code } }]);
  });

  test('never fails the item if the health check fails too', async () => {
    network.failRequests(fault);
    await app.confirmTransaction();
    await app.runSync(10);

    expect(app.getItems()).toMatchObject([{ failure: null }]);
  });
});

test('a network error restarts the count of consecutive faults', async () => {
  network.failRequests('internal_error', SEND);
  await app.confirmTransaction();
  await app.runSync(3);
  network.failRequests('drop_request', { ...SEND, count: 1 });
  await app.runSync(5);

  expect(app.getItems()).toMatchObject([{ failure: null }]);
});

test('an item that was saved despite five faults does not fail', async () => {
  network.failRequests('bad_gateway', SEND);
  await app.confirmTransaction({ amountMinor: 700 });
  await app.runSync(5);

  expect(app.getItems()).toEqual([]);
  expect(app.getUsdBalance()).toBe(700);
});

test('a failed item that turns out to be saved leaves the outbox', async () => {
  const stopFault = network.failRequests('bad_gateway', { route: /transactions/ });
  await app.confirmTransaction({ amountMinor: 700 });
  await app.runSync(5);
  expect(app.getItems()).toMatchObject([{ failure: { code: 'unexpected_response' } }]);

  stopFault();
  await app.runSync();
  expect(app.getItems()).toEqual([]);
  expect(app.getUsdBalance()).toBe(700);
});
