import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  createOwner,
  flushPromises,
  getServerTransactions,
  signIn,
  startServices,
} from '~test/support';

let owner;
let account;
let app;
beforeEach(async () => {
  owner = await createOffice();
  account = await createAccount(owner);
  app = await startServices({ member: owner });
});

const getSessionState = () => app.services.session.store.getState();

async function restartApp() {
  app = await startServices({ phone: app.phone });
  await flushPromises();
}

test('a cold start in airplane mode is signed in, with the currencies and accounts', async () => {
  app.phone.network.setConnected(false);
  await restartApp();

  expect(getSessionState().profile).toMatchObject({
    business: { currencies: ['USD', 'EUR'] },
    currencyExponents: { JOD: 3 },
  });
  const { accountsById } = app.getMemberServices().balanceStore.getState();
  expect(accountsById.get(account.id)).toMatchObject(account);
});

test('a refresh token that outlived a reinstall does not sign in', async () => {
  app.phone.storage.values.clear();
  await restartApp();

  expect(getSessionState().status).toBe('signed_out');
});

test('a launch leaves business setup if the business was created meanwhile', async () => {
  const newOwner = await createOwner();
  app = await startServices({ member: newOwner });
  expect(getSessionState().status).toBe('needs_setup');

  const business = { name: 'Noor', mainCurrency: 'USD', currencies: ['USD'], timeZone: 'UTC' };
  await newOwner.api.post('/business', business);
  await restartApp();

  expect(getSessionState().status).toBe('signed_in');
});

describe('sign-out', () => {
  test('removes the tokens, the profile and the cached data, also offline', async () => {
    app.phone.network.setConnected(false);
    await app.services.session.endSession();

    const { secureValues, values, files } = app.phone.storage;
    expect([...secureValues.keys(), ...values.keys(), ...files.keys()]).toEqual([]);
  });

  test('revokes the session on the server', async () => {
    await app.services.session.endSession();
    await flushPromises();

    expect((await owner.api.get('/sessions')).data.items).toMatchObject([{ isCurrent: true }]);
  });

  test('lasts across a restart even if the profile could not be removed', async () => {
    app.phone.storage.failWrites({ prefix: 'session', count: 1 });
    await expect(app.services.session.endSession()).rejects.toThrow();
    await flushPromises();
    await restartApp();

    expect(getSessionState().status).toBe('signed_out');
  });

  test('does not wait for a request in flight, and cancels it', async () => {
    app.phone.network.holdRequests();
    const refreshError = app.services.session.refreshProfile().catch((error) => error);
    await flushPromises();
    await app.services.session.endSession();

    expect(await refreshError).toMatchObject({ code: 'network' });
  });

  test('keeps the outbox, which is sent only when its author signs in again', async () => {
    const { services, phone } = app;
    phone.network.setConnected(false);
    await app.getMemberServices().outbox.enqueueItem(buildTransactionDraft(account));
    await services.session.endSession();
    phone.network.setConnected(true);

    await signIn(services, await addTeller(owner));
    expect(await getServerTransactions(owner)).toEqual([]);

    await services.session.endSession();
    await signIn(services, owner);
    expect(await getServerTransactions(owner)).toMatchObject([{ createdBy: owner.staffId }]);
  });
});
