import { getBalanceMinor, getDisplayedAccount } from '~/entity/balance';
import {
  addTeller,
  buildAccountDraft,
  buildTransactionDraft,
  createAccount,
  createOffice,
  getServerBalances,
  getServerTransactions,
  pressButton,
  renderApp,
  screen,
  startServices,
  userEvent,
} from '~test/render';

let owner;
let teller;
let account;
beforeEach(async () => {
  owner = await createOffice();
  teller = await addTeller(owner);
  account = await createAccount(owner);
});

/** The teller confirms `drafts` offline and signs out, then the owner signs in on that phone. */
async function openColleagueItems(drafts) {
  const { phone, services, getMemberServices } = await startServices({ member: teller });
  phone.network.setConnected(false);
  for (const draft of drafts) await getMemberServices().outbox.enqueueItem(draft);
  await services.session.endSession();
  phone.network.setConnected(true);
  return renderApp({ member: owner, phone, url: '/sync' });
}

async function buildSavedDraft() {
  const draft = buildTransactionDraft(account);
  await teller.api.post('/transactions', draft.request);
  return draft;
}

test('an item names its author and is not sent by itself', async () => {
  await openColleagueItems([buildTransactionDraft(account)]);

  expect(await screen.findByText(/Entered by .Tala Teller/)).toBeOnTheScreen();
  expect(await getServerTransactions(owner)).toEqual([]);
});

test('the owner records an item under their own name and its clientId', async () => {
  const draft = buildTransactionDraft(account);
  await openColleagueItems([draft]);
  await pressButton('Record in my name');
  await screen.findByText('Everything is synced');

  expect(await getServerTransactions(owner)).toMatchObject([
    { clientId: draft.request.clientId, createdBy: owner.staffId },
  ]);
});

test('an item that the server already has never counts twice in the balance', async () => {
  const app = await openColleagueItems([await buildSavedDraft()]);
  const { balanceStore } = app.getMemberServices();
  const displayedBalances = new Set();
  balanceStore.subscribe(() =>
    displayedBalances.add(getBalanceMinor(getDisplayedAccount(balanceStore, account.id), 'USD'))
  );
  await pressButton('Record in my name');
  await screen.findByText('Everything is synced');

  expect([...displayedBalances]).toEqual([10_000n]);
});

test('offline, an item stays with its author because the server cannot be asked', async () => {
  const app = await openColleagueItems([await buildSavedDraft()]);
  app.phone.network.setConnected(false);
  await pressButton('Record in my name');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(app.getMemberServices().outbox.store.getState().items).toEqual([]);
});

test('recording a transaction first records its unsent customer', async () => {
  const accountDraft = buildAccountDraft();
  await openColleagueItems([accountDraft, buildTransactionDraft(accountDraft.request)]);
  const [, transactionButton] = await screen.findAllByRole('button', { name: 'Record in my name' });
  await userEvent.press(transactionButton);
  await screen.findByText('Everything is synced');

  expect(await getServerBalances(owner, accountDraft.request.id)).toEqual({ USD: 10_000 });
});

test('Record all keeps the order, skips saved items and posts approval requests', async () => {
  const withdrawal = buildTransactionDraft(account, { type: 'withdrawal', amountMinor: 15_000 });
  await openColleagueItems([
    await buildSavedDraft(),
    buildTransactionDraft(account),
    { ...withdrawal, kind: 'approval_request' },
  ]);
  await pressButton('Record all in my name');
  await screen.findByText('Record all of them in your name?');
  await pressButton('Record all in my name');
  await screen.findByText('Everything is synced');

  expect(await getServerBalances(owner, account.id)).toEqual({ USD: 5_000 });
});

test.each([
  ['an unsent', () => buildTransactionDraft(account), 'Entry discarded'],
  ['a saved', buildSavedDraft, 'This was already in the books, so nothing changed'],
])('discarding %s item reports what happened', async (_name, buildDraft, expectedMessage) => {
  await openColleagueItems([await buildDraft()]);
  await pressButton('Discard');
  await screen.findByText('Discard this entry?');
  await pressButton('Discard');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
