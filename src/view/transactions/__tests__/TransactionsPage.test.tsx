import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  pressButton,
  pressControl,
  recordTransaction,
  renderApp,
  screen,
  waitFor,
} from '~test/render';
import { createLedger } from './createLedger';

const DAY_MS = 86_400_000;
const SEARCH_LABEL = 'Name, memo or number';
const AMAL_AMOUNT = '+98.00 USD';
const DANA_AMOUNT = '+70.00 EUR';

/** The owner recorded Amal's deposit yesterday, and the teller recorded Dana's today. */
async function renderTwoDeposits(role: 'owner' | 'teller' = 'owner') {
  const occurredAt = new Date(Date.now() - DAY_MS).toISOString();
  const { owner, account } = await createLedger({ memo: 'Rent for March', occurredAt });
  const teller = await addTeller(owner);
  await createAccount(teller, { name: 'Dana Levi', balances: { EUR: 7_000 } });
  const app = await renderApp({ member: { owner, teller }[role], url: '/transactions' });
  await expectAmounts([DANA_AMOUNT, AMAL_AMOUNT]);
  return { app, owner, account };
}

function expectAmounts(expectedAmounts: string[]) {
  return waitFor(() => {
    const amounts = screen.queryAllByText(/^[+-][\d.]+ [A-Z]{3}$/);
    const texts = amounts.map(({ children }) => children.join(''));
    expect(texts.sort()).toEqual([...expectedAmounts].sort());
  });
}

test('an office without transactions is invited to record one', async () => {
  const app = await renderApp({ member: await createOffice(), url: '/transactions' });

  await pressButton('Record a transaction');

  expect(app.getPathname()).toBe('/transactions/new');
});

test.each([
  ['memo', 'rent', AMAL_AMOUNT],
  ['customer name', ' levi ', DANA_AMOUNT],
  ['number', '#1', AMAL_AMOUNT],
])('the search finds a transaction by its %s', async (_, text, expectedAmount) => {
  await renderTwoDeposits();

  await fillField(SEARCH_LABEL, text);

  await expectAmounts([expectedAmount]);
});

test.each([
  ['Currency', 'radio', /EUR/, DANA_AMOUNT],
  ['Staff', 'radio', /Tala Teller/, DANA_AMOUNT],
  ['Account', 'radio', /Amal Haddad/, AMAL_AMOUNT],
  ['Dates', 'button', /Yesterday/, AMAL_AMOUNT],
])('the %s filter narrows the list', async (filterName, role, optionName, expectedAmount) => {
  await renderTwoDeposits();

  await pressButton(filterName);
  await pressControl(role, optionName);

  await expectAmounts([expectedAmount]);
});

test('the Currency filter offers a deactivated currency that has transactions', async () => {
  const { owner, url } = await createLedger({ currency: 'EUR' });
  await owner.api.post(`${url}/void`, { reason: 'Wrong currency' });
  await owner.api.patch('/business', { currencies: ['USD'] });
  await createAccount(owner, { name: 'Dana Levi', balances: { USD: 7_000 } });
  await renderApp({ member: owner, url: '/transactions' });

  await pressButton('Currency');
  await pressControl('radio', /EUR/);

  await expectAmounts(['+98.00 EUR']);
});

test('removing a chip removes only its filter', async () => {
  const { owner, account } = await renderTwoDeposits();
  const accountId = account.id;
  await recordTransaction(owner, {
    type: 'withdrawal',
    accountId,
    currency: 'USD',
    amountMinor: 1,
  });
  await pressButton('Type');
  await pressControl('radio', 'Deposit');
  await pressButton('Currency');
  await pressControl('radio', /USD/);
  await expectAmounts([AMAL_AMOUNT]);

  await pressButton('Remove USD');

  await expectAmounts([DANA_AMOUNT, AMAL_AMOUNT]);
});

test('a search without matches offers to show everything', async () => {
  await renderTwoDeposits();
  await fillField(SEARCH_LABEL, 'salary');
  await screen.findByText('No transactions match');

  await pressButton('Show all transactions');

  await expectAmounts([DANA_AMOUNT, AMAL_AMOUNT]);
});

test('a failed item leads to the Sync screen', async () => {
  const { app, account } = await renderTwoDeposits();
  const { outbox } = app.getMemberServices();
  const overdraft = buildTransactionDraft(account, { type: 'withdrawal' });
  await outbox.enqueueItem(overdraft);
  await app.runSync();
  await outbox.markFailureSeen(overdraft.request.clientId);

  await pressButton(/below zero/);

  expect(app.getPathname()).toBe('/sync');
});

test('the PDF report starts with the filtered account', async () => {
  const { app } = await renderTwoDeposits();
  app.phone.network.holdRequests({ route: 'GET /reports' });
  await pressButton('Account');
  await pressControl('radio', /Dana Levi/);

  await pressButton('Export');
  await pressButton('PDF report');

  expect(app.getPathname()).toBe('/reports');
  expect(await screen.findByText('Dana Levi')).toBeOnTheScreen();
});

test('staff have no export', async () => {
  await renderTwoDeposits('teller');

  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

describe('after a cold start offline', () => {
  beforeEach(async () => {
    const { app } = await renderTwoDeposits();
    const { storage, network } = app.phone;
    await waitFor(() => expect([...storage.files.values()].join()).toContain('Rent for March'));
    network.setConnected(false);
    await app.restartApp('/transactions');
  });

  test('the history is readable', async () => {
    await expectAmounts([DANA_AMOUNT, AMAL_AMOUNT]);
  });

  test('a search covers the stored transactions, and says so', async () => {
    await fillField(SEARCH_LABEL, 'rent');

    expect(await screen.findByText('Showing only what’s stored on this phone.')).toBeOnTheScreen();
    await expectAmounts([AMAL_AMOUNT]);
  });

  test('a row opens its detail', async () => {
    await pressButton(/Dana Levi/);

    expect(await screen.findByRole('row', { name: /Recorded by/ })).toHaveTextContent(/Tala/);
  });
});
