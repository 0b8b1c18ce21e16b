import { FlashList } from '@shopify/flash-list';
import { Profiler } from 'react';
import type { TransactionFilters } from '~/entity/transaction';
import {
  act,
  buildTransactionDraft,
  createAccount,
  createFakePhone,
  createOffice,
  flushPromises,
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

test('every item is listed exactly once while a long outbox drains under a filter', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const drafts = Array.from({ length: 60 }, () => buildTransactionDraft(account));
  const onRender = jest.fn();
  const app = await renderComponent(
    <Profiler id="list" onRender={onRender}>
      <TransactionList filters={{ type: 'deposit' }} />
    </Profiler>,
    { member: owner }
  );
  await screen.findByText('No transactions yet');
  app.phone.network.setConnected(false);
  await act(() => Promise.all(drafts.map(app.getMemberServices().outbox.enqueueItem)));

  const renderedLists = new Set<string>();
  onRender.mockImplementation(() => renderedLists.add(getItemKeys(/transaction/).join()));
  // The delay lets React render between two items.
  app.phone.network.interceptRequests((_, proceed) => flushPromises().then(proceed));
  app.phone.network.setConnected(true);
  await app.runSync();
  await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
  onRender.mockReset();

  // Once the server's first page arrives, the older rows are left to paging.
  const clientIds = drafts.map(({ request }) => request.clientId).reverse();
  renderedLists.delete(clientIds.slice(0, 50).join());
  expect([...renderedLists]).toEqual([clientIds.join()]);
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
