import {
  addTeller,
  buildAccountDraft,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  getServerTransactions,
  pressButton,
  renderApp,
  screen,
  waitFor,
} from '~test/render';

const ALERT_TITLE = 'This entry wasn’t saved';

let owner;
let account;
beforeEach(async () => {
  owner = await createOffice();
  account = await createAccount(owner);
});

async function confirmOverdraft(app) {
  const draft = buildTransactionDraft(account, { type: 'withdrawal' });
  await app.getMemberServices().outbox.enqueueItem(draft);
  return draft.request.clientId;
}

async function interruptDepositForm() {
  const url = `/transactions/new?type=deposit&accountId=${account.id}`;
  const app = await renderApp({ member: owner, url });
  await fillField('Amount', '77');
  const clientId = await confirmOverdraft(app);
  await screen.findByText(ALERT_TITLE);
  return { ...app, clientId };
}

test('Later returns to a half-filled form', async () => {
  await interruptDepositForm();
  await pressButton('Later');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('77');
});

test('Retry saves the item under its clientId, then returns to the half-filled form', async () => {
  const { clientId, runSync } = await interruptDepositForm();
  await pressButton('Retry');
  await pressButton('Save');
  await pressButton('Confirm negative balance');
  await runSync();

  expect(await getServerTransactions(owner)).toMatchObject([{ clientId }]);
  expect(await screen.findByDisplayValue('77')).toBeOnTheScreen();
});

test('Retry opens a refused customer in the account form', async () => {
  const app = await renderApp({ member: owner });
  app.phone.network.failRequests('invalid_request', { route: 'POST /accounts', count: 1 });
  await app.getMemberServices().outbox.enqueueItem(buildAccountDraft({ name: 'Noor Khalil' }));
  await pressButton('Retry');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Noor Khalil');
});

test('staff can send the item to the owner from the alert', async () => {
  await confirmOverdraft(await renderApp({ member: await addTeller(owner) }));
  await pressButton('Send to owner');

  expect(await screen.findByText('1 request is waiting for the owner')).toBeOnTheScreen();
});

test('an unanswered alert returns after an offline restart', async () => {
  const app = await interruptDepositForm();
  app.phone.network.setConnected(false);
  await app.restartApp();

  expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
});

test('a dismissed alert leaves only the banner after a restart', async () => {
  const app = await interruptDepositForm();
  await pressButton('Later');
  await app.restartApp();

  expect(await screen.findByRole('button', { name: '1 entry failed' })).toBeOnTheScreen();
  expect(screen.queryByText(ALERT_TITLE)).not.toBeOnTheScreen();
});

test('the alert can be dismissed while storage is full', async () => {
  const { phone } = await interruptDepositForm();
  phone.storage.failWrites({ prefix: 'outbox/' });
  await pressButton('Later');

  expect(screen.queryByText(ALERT_TITLE)).not.toBeOnTheScreen();
});

test('several refusals share one alert that leads to the Sync screen', async () => {
  const app = await renderApp({ member: owner });
  for (let index = 0; index < 5; index += 1) await confirmOverdraft(app);
  await screen.findByText('5 entries weren’t saved');
  await pressButton('Review');

  await waitFor(() => expect(app.getPathname()).toBe('/sync'));
});

test('an item that was still pending at a dismissal gets its own alert', async () => {
  const app = await interruptDepositForm();
  const releaseRequests = app.phone.network.holdRequests({ route: 'POST /transactions' });
  await confirmOverdraft(app);
  await pressButton('Later');
  releaseRequests();

  expect(await screen.findByText(ALERT_TITLE)).toBeOnTheScreen();
});
