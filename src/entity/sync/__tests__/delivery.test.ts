import {
  buildAccountDraft,
  buildTransactionDraft,
  fakeApi,
  getServerBalances,
} from '~test/support';
import { startTellerPhone } from './startTellerPhone';

let app;
let phone;
beforeEach(async () => {
  app = await startTellerPhone();
  phone = app.phone;
});

test('a customer added offline is sent before their transaction', async () => {
  const accountDraft = buildAccountDraft();
  phone.network.setConnected(false);
  await app.confirmDraft(accountDraft);
  await app.confirmDraft(buildTransactionDraft(accountDraft.request, { amountMinor: 700 }));
  phone.network.setConnected(true);
  await app.runSync();

  expect(await getServerBalances(app.owner, accountDraft.request.id)).toEqual({ USD: 700 });
});

test('an item whose response was lost counts once, also after a restart', async () => {
  phone.network.failRequests('drop_response', { route: 'POST /transactions' });
  await app.confirmTransaction({ amountMinor: 700 });
  await app.restartApp();
  await app.runSync();

  expect(app.getUsdBalance()).toBe(700);
});

test('an acknowledged item that could not be removed counts once and is not resent', async () => {
  const releaseRequest = phone.network.holdRequests();
  await app.confirmTransaction({ amountMinor: 700 });
  const stopFault = phone.storage.failWrites({ prefix: 'outbox/' });
  releaseRequest();
  await app.runSync();
  await app.restartApp();
  expect([app.getItems().length, app.getUsdBalance()]).toEqual([1, 700]);

  stopFault();
  await app.runSync();
  expect(app.getItems()).toEqual([]);
  expect(phone.network.getRequests('POST /transactions')).toHaveLength(1);
});

test('an item stays pending while its new balances cannot be stored', async () => {
  phone.storage.failWrites({ prefix: 'cache/' });
  await app.confirmTransaction({ amountMinor: 700 });

  expect(app.getItems()).toMatchObject([{ failure: null }]);
  expect(app.getUsdBalance()).toBe(700);
});

test('an approval request leaves the outbox and never changes the balance', async () => {
  const releaseRequest = phone.network.holdRequests();
  const draft = buildTransactionDraft(app.account, { type: 'withdrawal' });
  await app.confirmDraft({ ...draft, kind: 'approval_request' });
  expect(app.getUsdBalance()).toBe(0);

  releaseRequest();
  await app.runSync();
  expect([app.getItems().length, app.getUsdBalance()]).toEqual([0, 0]);
  expect(fakeApi.getOffice(app.owner).approvalRequests).toHaveLength(1);
});

test('a transaction is sent although an approval request had the same clientId', async () => {
  const draft = buildTransactionDraft(app.account, { type: 'withdrawal' });
  await app.confirmDraft({ ...draft, kind: 'approval_request' });
  await app.confirmDraft(draft);

  expect(phone.network.getRequests('POST /transactions')).toHaveLength(1);
});

test('an unreadable record is reported and blocks no item', async () => {
  phone.storage.values.set(`outbox/${app.account.businessId}/damaged`, '{');
  await app.restartApp();
  await app.confirmTransaction({ amountMinor: 700 });

  expect(phone.reportedErrors).toEqual([new Error('Outbox has 1 unreadable records')]);
  expect(await getServerBalances(app.owner, app.account.id)).toEqual({ USD: 700 });
});

test('2,000 pending items survive a restart and drain in order', async () => {
  const amounts = Array.from({ length: 2_000 }, (_, index) => index + 1);
  phone.network.setConnected(false);
  for (const amountMinor of amounts) await app.confirmTransaction({ amountMinor });
  await app.restartApp();
  expect([app.getItems().length, app.getUsdBalance()]).toEqual([2_000, 2_001_000]);

  phone.network.setConnected(true);
  await app.runSync();

  const { transactions } = fakeApi.getOffice(app.owner);
  expect(transactions.map(({ amountMinor }) => amountMinor)).toEqual(amounts);
  expect([app.getItems().length, app.getUsdBalance()]).toEqual([0, 2_001_000]);
});
