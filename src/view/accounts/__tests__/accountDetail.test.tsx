import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  pressButton,
  renderApp,
  screen,
  waitFor,
} from '~test/render';

let owner;
let account;

beforeEach(async () => {
  owner = await createOffice();
  account = await createAccount(owner, { balances: { USD: -6_100, EUR: 9_000 } });
});

function openAccount(member = owner) {
  return renderApp({ member, url: `/accounts/${account.id}` });
}

test('only a negative balance says that the customer owes it', async () => {
  await openAccount();

  expect(await screen.findByRole('row', { name: 'Customer owes' })).toHaveTextContent(
    /-61\.00 USD/
  );
});

test('the balances are totalled in the main currency', async () => {
  await openAccount();

  expect(await screen.findByRole('row', { name: '39.00 USD' })).toHaveTextContent(/Total in USD/);
});

test('a balance is marked as unsynced until its pending item is saved', async () => {
  const app = await openAccount();
  app.phone.network.setConnected(false);
  await app.getMemberServices().outbox.enqueueItem(buildTransactionDraft(account));
  expect(await screen.findByRole('row', { name: 'Unsynced' })).toHaveTextContent(/^39\.00 USD/);

  app.phone.network.setConnected(true);
  await waitFor(() => expect(screen.queryByText('Unsynced')).not.toBeOnTheScreen());
});

test.each([
  ['many characters', `${'Call first. '.repeat(50)}No credit.`],
  ['many lines', `${'Call first.\n'.repeat(4)}No credit.`],
])('a note of %s is shown in full only on request', async (_, note) => {
  await owner.api.patch(`/accounts/${account.id}`, { note });
  await openAccount();
  expect(await screen.findByText(/^Call first/)).not.toHaveTextContent(/No credit/);

  await pressButton('Show the whole note');

  expect(screen.getByText(/No credit\.$/)).toBeOnTheScreen();
});

test("the owner opens the account's statement, and Back returns to the account", async () => {
  const app = await openAccount();
  app.phone.network.holdRequests({ route: 'GET /reports' });

  await pressButton('Statement');
  await waitFor(() =>
    expect(app.phone.network.getRequests('GET /reports')[0]?.queryString).toContain(account.id)
  );
  await pressButton('Back');

  expect(app.getPathname()).toBe(`/accounts/${account.id}`);
});

test('staff are offered no statement', async () => {
  await openAccount(await addTeller(owner));

  await screen.findByText('History');
  expect(screen.queryByRole('button', { name: 'Statement' })).toBeNull();
});

test('an archived account has no actions until the owner restores it', async () => {
  await owner.api.delete(`/accounts/${account.id}`);
  await openAccount();
  await screen.findByText(/is archived/);
  expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();

  await pressButton('Restore account');
  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
});

test('an unknown account is reported as not found', async () => {
  await renderApp({ member: owner, url: '/accounts/unknown' });

  expect(await screen.findByText('Customer not found')).toBeOnTheScreen();
});
