import { FlashList } from '@shopify/flash-list';
import type { TransactionFilters } from '~/entity/transaction';
import {
  act,
  buildTransactionDraft,
  createAccount,
  createFakePhone,
  createOffice,
  type Member,
  pressButton,
  recordTransaction,
  renderComponent,
  screen,
  setWallClock,
  waitFor,
} from '~test/render';
import { TransactionList } from '..';
import type { HistoryItem } from '../lib/buildHistoryItems';

const DEPOSIT = { type: 'deposit', currency: 'USD', amountMinor: 500 } as const;

async function createLedger() {
  const owner = await createOffice();
  return { owner, account: await createAccount(owner, { balances: { USD: 9_800 } }) };
}

async function renderList(member: Member, filters: TransactionFilters = {}) {
  const app = await renderComponent(<TransactionList filters={filters} />, { member });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return app;
}

/** The rendered rows cover only the viewport, and recycling changes their order. */
function getItemKeys(kind: RegExp) {
  const items: HistoryItem[] = screen.UNSAFE_getByType(FlashList).props.data;
  return items.filter((item) => kind.test(item.kind)).map(({ key }) => key);
}

describe('a transfer of 10.00 USD with a commission of 1.00', () => {
  async function recordTransfer() {
    const { owner, account: sender } = await createLedger();
    const receiver = await createAccount(owner, { name: 'Dana Levi' });
    await recordTransaction(owner, {
      type: 'transfer',
      accountId: sender.id,
      toAccountId: receiver.id,
      currency: 'USD',
      amountMinor: 1_000,
      commissionType: 'fixed',
      commissionValue: '1',
    });
    return { owner, sender, receiver };
  }

  test('is a debit of 11.00 to the sender', async () => {
    const { owner, sender } = await recordTransfer();
    await renderList(owner, { accountId: sender.id });

    const row = screen.getByRole('button', { name: /Transfer to .Dana Levi/ });
    expect(row).toHaveTextContent(/-11\.00 USD/);
  });

  test('is a credit of 10.00 to the receiver', async () => {
    const { owner, receiver } = await recordTransfer();
    await renderList(owner, { accountId: receiver.id });

    const row = screen.getByRole('button', { name: /Transfer from .Amal Haddad/ });
    expect(row).toHaveTextContent(/\+10\.00 USD/);
  });
});

test('failed items come first, then pending ones, then each day', async () => {
  setWallClock('2026-07-02T08:00:00Z');
  const { owner, account } = await createLedger();
  const occurredAt = '2026-07-01T17:00:00Z';
  await recordTransaction(owner, { ...DEPOSIT, accountId: account.id, occurredAt });
  const app = await renderList(owner);
  const { outbox } = app.getMemberServices();

  await outbox.enqueueItem(
    buildTransactionDraft(account, { type: 'withdrawal', amountMinor: 20_000 })
  );
  await app.runSync();
  app.phone.network.setConnected(false);
  await outbox.enqueueItem(buildTransactionDraft(account));

  expect(await screen.findByRole('button', { name: /Pending/ })).toHaveTextContent(/\+100\.00/);
  expect(screen.getByRole('button', { name: /below zero/ })).toHaveTextContent(/-200\.00/);
  expect(getItemKeys(/heading/)).toEqual(['failed', 'pending', '2026-07-02', '2026-07-01']);
});

test('a drained outbox stays listed under a filter until the next fetch', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const drafts = Array.from({ length: 150 }, () => buildTransactionDraft(account));
  const app = await renderList(owner, { type: 'deposit' });
  app.phone.network.holdRequests({ route: 'GET /transactions' });

  await Promise.all(drafts.map(app.getMemberServices().outbox.enqueueItem));
  await app.runSync();

  await screen.findByText(/#150/);
  const clientIds = drafts.map(({ request }) => request.clientId);
  expect(getItemKeys(/transaction/)).toEqual(clientIds.reverse());
});

test('a transaction that is saved but still in the outbox is listed once', async () => {
  const owner = await createOffice();
  const draft = buildTransactionDraft(await createAccount(owner));
  const app = await renderList(owner);
  const { outbox, queryClient } = app.getMemberServices();
  app.phone.network.failRequests('drop_response', { route: 'POST /transactions' });
  await outbox.enqueueItem(draft);
  await app.runSync();
  await screen.findByText('Pending');

  await queryClient.invalidateQueries();

  await screen.findByText(/#1/);
  expect(getItemKeys(/transaction/)).toEqual([draft.request.clientId]);
});

test('reaching the end loads the next page', async () => {
  const { owner, account } = await createLedger();
  for (let index = 0; index < 54; index += 1) {
    await recordTransaction(owner, { ...DEPOSIT, accountId: account.id });
  }
  await renderList(owner);

  await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached());

  await waitFor(() => expect(new Set(getItemKeys(/transaction/)).size).toBe(55));
});

test('a transaction from another phone appears', async () => {
  const { owner, account } = await createLedger();
  await renderList(owner);

  await recordTransaction(owner, { ...DEPOSIT, accountId: account.id });

  expect(await screen.findByText('+5.00 USD')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  const { owner } = await createLedger();
  const phone = createFakePhone();
  const stopFault = phone.network.failRequests('unavailable', { route: 'GET /transactions' });
  const app = await renderComponent(<TransactionList filters={{}} />, { member: owner, phone });
  await app.runSync();
  await screen.findByText('Couldn’t load this');

  stopFault();
  await pressButton('Retry');

  expect(await screen.findByText('+98.00 USD')).toBeOnTheScreen();
});
