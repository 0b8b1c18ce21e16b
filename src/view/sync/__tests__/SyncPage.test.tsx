import {
  addTeller,
  buildAccountDraft,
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
  account = await createAccount(owner);
});

async function openWithRefusedWithdrawal(member) {
  const app = await renderApp({ member, url: '/sync' });
  const draft = buildTransactionDraft(account, { type: 'withdrawal' });
  await app.getMemberServices().outbox.enqueueItem(draft);
  await pressButton('Later');
  await screen.findByText('1 entry failed');
  return { ...app, clientId: draft.request.clientId };
}

test('an empty outbox reads as synced', async () => {
  await renderApp({ member: owner, url: '/sync' });
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('pending customers and transactions are listed until they are sent', async () => {
  const app = await renderApp({ member: owner, url: '/sync' });
  const { outbox } = app.getMemberServices();
  app.phone.network.setConnected(false);
  await outbox.enqueueItem(buildAccountDraft({ name: 'Noor Khalil' }));
  await outbox.enqueueItem(buildTransactionDraft(account));

  expect(await screen.findByText('2 entries pending')).toBeOnTheScreen();
  expect(screen.getByText('Noor Khalil')).toBeOnTheScreen();
  expect(screen.getByText('+100.00 USD')).toBeOnTheScreen();

  app.phone.network.setConnected(true);
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a pending item cannot be discarded', async () => {
  const app = await renderApp({ member: owner, url: '/sync' });
  app.phone.network.setConnected(false);
  await app.getMemberServices().outbox.enqueueItem(buildTransactionDraft(account));
  await screen.findByText('1 entry pending');

  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
});

test('a server outage is named, with a button to try again', async () => {
  const app = await renderApp({ member: owner, url: '/sync' });
  app.phone.network.failRequests('unavailable');
  await app.runSync();

  expect(await screen.findByText(/The server is unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
});

test('a failed item shows its reason', async () => {
  await openWithRefusedWithdrawal(owner);
  expect(screen.getByText(/would take the balance below zero/)).toBeOnTheScreen();
});

test('Discard removes a failed item after a question', async () => {
  await openWithRefusedWithdrawal(owner);
  await pressButton('Discard');
  await screen.findByText('Discard this entry?');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('Discard says so if an item that failed on server faults was saved after all', async () => {
  const app = await renderApp({ member: owner, url: '/sync' });
  const stopFault = app.phone.network.failRequests('bad_gateway', { route: /transactions/ });
  await app.getMemberServices().outbox.enqueueItem(buildTransactionDraft(account));
  for (let cycle = 0; cycle < 5; cycle += 1) await app.runSync();
  await pressButton('Later');
  await pressButton('Discard');
  await screen.findByText('Discard this entry?');
  stopFault();

  await pressButton('Discard');

  expect(await screen.findByText(/already in the books/)).toBeOnTheScreen();
});

test('declining the question keeps the item', async () => {
  const app = await openWithRefusedWithdrawal(owner);
  await pressButton('Discard');
  await pressButton('Keep it');

  expect(app.getMemberServices().outbox.store.getState().items).toHaveLength(1);
});

test('staff send a refused overdraft to the owner under the same clientId', async () => {
  const { clientId } = await openWithRefusedWithdrawal(await addTeller(owner));
  await pressButton('Send to owner');
  await screen.findByText('Everything is synced');

  const { data } = await owner.api.get('/approval-requests');
  expect(data.items).toMatchObject([{ clientId, status: 'pending' }]);
});

test('a failed write during Send to owner is reported and keeps the item', async () => {
  const { phone } = await openWithRefusedWithdrawal(await addTeller(owner));
  phone.storage.failWrites({ prefix: 'outbox/' });
  await pressButton('Send to owner');

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('1 entry failed')).toBeOnTheScreen();
});

test('the owner is not offered Send to owner', async () => {
  await openWithRefusedWithdrawal(owner);
  expect(screen.queryByRole('button', { name: 'Send to owner' })).not.toBeOnTheScreen();
});

describe('an unreadable record', () => {
  const RECORD_TEXT = '{"formatVersion":1,';
  const NOTICE = '1 entry can’t be read';

  let app;
  beforeEach(async () => {
    app = await renderApp({ member: owner });
    app.phone.storage.values.set(`outbox/${account.businessId}/truncated`, RECORD_TEXT);
    app = await app.restartApp();
    await pressButton(NOTICE);
  });

  test('can be shared', async () => {
    await pressButton('Share the stored data');
    expect(app.phone.documents.sharedTexts).toEqual([RECORD_TEXT]);
  });

  test('leaves the banner once the Sync screen has shown it', async () => {
    await pressButton('Back');
    await waitFor(() => expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen());
  });
});
