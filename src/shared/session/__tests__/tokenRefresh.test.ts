import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fakeApi,
  flushPromises,
  setWallClock,
  startServices,
} from '~test/support';

const REFRESH_ROUTE = 'POST /auth/refresh';

let owner;
let teller;
let phone;
let services;
beforeEach(async () => {
  owner = await createOffice();
  teller = await addTeller(owner);
  ({ phone, services } = await startServices({ member: teller }));
});

const getSessionState = () => services.session.store.getState();
const fetchEmail = async () => (await getSessionState().api.get('/me')).data.email;

test('parallel requests with an expired token share one refresh', async () => {
  fakeApi.expireAccessTokens();

  const emails = await Promise.all(Array.from({ length: 5 }, fetchEmail));

  expect(emails).toEqual(Array(5).fill(teller.email));
  expect(phone.network.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('a 401 that arrives after the refresh causes no second refresh', async () => {
  fakeApi.expireAccessTokens();
  const releaseRequest = phone.network.holdRequests({ count: 1 });
  const lateEmail = fetchEmail();
  await fetchEmail();
  releaseRequest();

  expect(await lateEmail).toBe(teller.email);
  expect(phone.network.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test.each(['drop_response', 'timeout', 'captive_portal', 'rate_limited', 'internal_error'])(
  'a refresh that meets %s signs nobody out',
  async (fault) => {
    fakeApi.expireAccessTokens();
    phone.network.failRequests(fault, { route: REFRESH_ROUTE, count: 1 });

    await expect(fetchEmail()).rejects.toThrow();
    expect(await fetchEmail()).toBe(teller.email);
  }
);

test('a refresh token that could not be stored signs nobody out', async () => {
  fakeApi.expireAccessTokens();
  phone.storage.failWrites({ prefix: 'refreshToken', count: 1 });
  await expect(fetchEmail()).rejects.toThrow();

  ({ services } = await startServices({ phone }));

  expect(await fetchEmail()).toBe(teller.email);
});

test('a 409 after a refresh reaches the caller and signs nobody out', async () => {
  const { request } = buildTransactionDraft(await createAccount(owner), { type: 'withdrawal' });
  fakeApi.expireAccessTokens();

  await expect(getSessionState().api.post('/transactions', request)).rejects.toMatchObject({
    status: 409,
    code: 'negative_balance',
  });
  expect(await fetchEmail()).toBe(teller.email);
});

test('a request that gets a second 401 is not retried and signs nobody out', async () => {
  phone.network.failRequests('unauthenticated', { route: 'GET /rates' });

  await expect(getSessionState().api.get('/rates')).rejects.toMatchObject({ status: 401 });
  expect(phone.network.getRequests('GET /rates')).toHaveLength(2);
  expect(await fetchEmail()).toBe(teller.email);
});

test.each([
  ['before it expires', 13 * 60_000],
  ['after the clock was set back', -60 * 60_000],
])('the access token is replaced %s', async (_, clockChangeMs) => {
  const { api } = getSessionState();
  const oldToken = await api.getAccessToken();
  setWallClock(Date.now() + clockChangeMs);

  expect(await api.getAccessToken()).not.toBe(oldToken);
});

test('a revoked session signs the phone out', async () => {
  const { items } = (await owner.api.get('/sessions')).data;
  await owner.api.delete(`/sessions/${items.find(({ deviceName }) => deviceName).id}`);
  await flushPromises();

  expect(getSessionState()).toEqual({ status: 'signed_out', reason: 'session_expired' });
});

test('disabling the member signs the phone out', async () => {
  await owner.api.patch(`/staff/${teller.staffId}`, { status: 'disabled' });
  await flushPromises();

  expect(getSessionState()).toEqual({ status: 'signed_out', reason: 'staff_disabled' });
});
