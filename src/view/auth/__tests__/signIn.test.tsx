import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  getServerBalances,
  pressButton,
  pressControl,
  renderApp,
  screen,
  waitFor,
} from '~test/render';

async function submitSignIn({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Signs a teller in, then records a deposit while the phone is offline. */
async function renderTellerWithPendingItem() {
  const owner = await createOffice();
  const teller = await addTeller(owner);
  const account = await createAccount(owner);
  const app = await renderApp({ member: teller });
  app.phone.network.setConnected(false);
  await app.getMemberServices().outbox.enqueueItem(buildTransactionDraft(account));
  return { owner, teller, account, app };
}

test('signing in opens the Accounts tab', async () => {
  const owner = await createOffice();
  await renderApp();

  await submitSignIn(owner);

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

test('invalid fields are reported without a request', async () => {
  const { phone } = await renderApp();

  await submitSignIn({ email: 'dana', password: '' });

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(phone.network.getRequests()).toEqual([]);
});

test('a wrong password is reported inline', async () => {
  const { email } = await createOffice();
  await renderApp();

  await submitSignIn({ email, password: 'wrong' });

  expect(await screen.findByRole('alert')).toHaveTextContent('The email or password is incorrect.');
});

test('a timeout can be retried', async () => {
  const owner = await createOffice();
  const { phone } = await renderApp();
  phone.network.failRequests('timeout', { count: 1 });
  await submitSignIn(owner);

  await pressButton('Retry');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

test('the language can be chosen before signing in', async () => {
  await renderApp();

  await pressButton('English');
  await pressControl('radio', 'עברית');

  expect(await screen.findByRole('button', { name: 'כניסה' })).toBeOnTheScreen();
});

test('a disabled member is signed out with an explanation, and the owner finds their outbox', async () => {
  const { owner, teller, app } = await renderTellerWithPendingItem();

  await owner.api.patch(`/staff/${teller.staffId}`, { status: 'disabled' });
  app.phone.network.setConnected(true);
  expect(await screen.findByText(/The owner has turned off your access/)).toBeOnTheScreen();

  await submitSignIn(owner);
  await waitFor(() =>
    expect(app.getMemberServices().outbox.store.getState().colleagueItems).toHaveLength(1)
  );
});

test('a revoked phone is signed out with an explanation, and sends its outbox after signing in', async () => {
  const { owner, teller, account, app } = await renderTellerWithPendingItem();

  const { data: sessions } = await owner.api.get('/sessions');
  const session = sessions.items.find(({ deviceName }) => deviceName === 'Test Phone');
  await owner.api.delete(`/sessions/${session.id}`);
  app.phone.network.setConnected(true);
  expect(await screen.findByText(/ended from another phone/)).toBeOnTheScreen();

  await submitSignIn(teller);
  await waitFor(async () =>
    expect(await getServerBalances(owner, account.id)).toEqual({ USD: 10_000 })
  );
});

test('an unknown link leads back to the sign-in screen', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Back to Mizan');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
