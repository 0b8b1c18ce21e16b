import {
  act,
  buildTransactionDraft,
  createAccount,
  createOffice,
  renderComponent,
  screen,
  waitFor,
} from '~test/render';
import { SyncBanner } from '..';

let app;
let account;
beforeEach(async () => {
  const owner = await createOffice();
  account = await createAccount(owner);
  app = await renderComponent(<SyncBanner />, { member: owner });
});

const confirmTransaction = (fields) =>
  act(() => app.getMemberServices().outbox.enqueueItem(buildTransactionDraft(account, fields)));

test('an online Confirm shows no banner while its request is in flight', async () => {
  app.phone.network.holdRequests({ route: 'POST /transactions' });
  await confirmTransaction();

  expect(app.getMemberServices().outbox.store.getState().items).toHaveLength(1);
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('an item that stays pending online is counted after a delay', async () => {
  app.phone.network.holdRequests({ route: 'POST /transactions' });
  await confirmTransaction();

  expect(await screen.findByRole('button', { name: '1 entry pending' })).toBeOnTheScreen();
});

test('offline, the pending items are counted at once', async () => {
  app.phone.network.setConnected(false);
  await confirmTransaction();
  await confirmTransaction();

  expect(screen.getByRole('button', { name: 'Offline · 2 entries pending' })).toBeOnTheScreen();
});

test('the banner disappears after reconnecting', async () => {
  app.phone.network.setConnected(false);
  await confirmTransaction();
  app.phone.network.setConnected(true);

  await waitFor(() => expect(screen.queryByRole('button')).not.toBeOnTheScreen());
});

test('a failed item is counted as failed, not as pending', async () => {
  await confirmTransaction({ type: 'withdrawal' });
  await app.runSync();
  app.phone.network.setConnected(false);

  expect(await screen.findByRole('button', { name: '1 entry failed · Offline' })).toBeOnTheScreen();
});
