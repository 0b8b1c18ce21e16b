import {
  addTeller,
  buildTransactionDraft,
  fillField,
  getServerBalances,
  pressButton,
  recordTransaction,
  renderApp,
  screen,
  setWallClock,
} from '~test/render';
import { createLedger } from './createLedger';

const findRow = (name: RegExp) => screen.findByRole('row', { name });

describe('fields', () => {
  test('a deposit shows its breakdown, memo, number, time and author', async () => {
    setWallClock('2026-07-01T09:15:00Z');
    const { owner, url } = await createLedger({ memo: 'Rent for March' });
    await renderApp({ member: owner, url });

    expect(await findRow(/^Amount/)).toHaveTextContent(/100\.00 USD/);
    expect(await findRow(/Commission/)).toHaveTextContent(/2%.*2\.00 USD/);
    expect(await findRow(/Net to the account/)).toHaveTextContent(/\+98\.00 USD/);
    expect(await findRow(/Memo/)).toHaveTextContent(/Rent for March/);
    expect(await findRow(/Number/)).toHaveTextContent(/#1/);
    expect(await findRow(/Time/)).toHaveTextContent(/1 Jul 2026, 09:15/);
    expect(await findRow(/Recorded by/)).toHaveTextContent(/Omar Owner/);
    expect(screen.queryByText('Reached the server')).toBeNull();
  });

  test('an exchange shows its rate and converted amount', async () => {
    const { owner, account } = await createLedger();
    const fields = {
      type: 'exchange',
      amountMinor: 5_000,
      toCurrency: 'EUR',
      rate: '0.9',
    } as const;
    const exchange = await recordTransaction(owner, buildTransactionDraft(account, fields).request);
    await renderApp({ member: owner, url: `/transactions/${exchange.id}` });

    expect(await findRow(/Rate/)).toHaveTextContent(/1 USD = 0\.9 EUR/);
    expect(await findRow(/Converted amount/)).toHaveTextContent(/\+45\.00 EUR/);
  });

  test('a transaction that reached the server on a later day says so', async () => {
    setWallClock('2026-07-02T08:00:00Z');
    const { owner, url } = await createLedger({ occurredAt: '2026-07-01T17:00:00Z' });
    await renderApp({ member: owner, url });

    expect(await findRow(/Reached the server/)).toHaveTextContent(/2 Jul 2026, 08:00/);
  });

  test('an unknown id shows an error', async () => {
    const { owner, account } = await createLedger();
    await renderApp({ member: owner, url: `/transactions/${account.id}` });

    expect(await screen.findByText('This record couldn’t be found.')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('an original and its correction link to each other', async () => {
    const { owner, account, url } = await createLedger();
    const replacement = buildTransactionDraft(account).request;
    await owner.api.post(`${url}/correct`, { reason: 'No commission was agreed', replacement });
    await renderApp({ member: owner, url });

    await pressButton('See the correction');
    expect(await findRow(/Net to the account/)).toHaveTextContent(/\+100\.00 USD/);
    await pressButton('See the original');
    expect(await findRow(/Reason/)).toHaveTextContent(/No commission was agreed/);
  });

  test('Receipt opens the receipt', async () => {
    const { owner, deposit, url } = await createLedger();
    const app = await renderApp({ member: owner, url });

    await pressButton('Receipt');

    expect(app.getPathname()).toBe(`/receipts/${deposit.clientId}`);
  });
});

describe('an unsaved item', () => {
  async function openUnsentItem(kind: 'transaction' | 'approval_request') {
    const { owner, account } = await createLedger();
    const app = await renderApp({ member: await addTeller(owner), url: '/transactions' });
    const type = kind === 'transaction' ? 'deposit' : 'withdrawal';
    app.phone.network.setConnected(false);
    const draft = { ...buildTransactionDraft(account, { type }), kind };
    await app.getMemberServices().outbox.enqueueItem(draft);
    await pressButton(/100\.00 USD/);
    return { app, owner };
  }

  test('gets its number once it is saved', async () => {
    const { app } = await openUnsentItem('transaction');
    await screen.findByText(/Kept on this phone/);

    app.phone.network.setConnected(true);

    expect(await findRow(/Number/)).toHaveTextContent(/#2/);
    expect(screen.queryByText('Pending')).toBeNull();
  });

  test('shows who approved it', async () => {
    const { app, owner } = await openUnsentItem('approval_request');
    app.phone.network.setConnected(true);
    await screen.findByText('Waiting for approval');

    const { data: requests } = await owner.api.get('/approval-requests');
    await owner.api.post(`/approval-requests/${requests.items[0].id}/approve`);
    await pressButton('Got it');

    expect(await findRow(/Approved by/)).toHaveTextContent(/Omar Owner/);
  });
});

describe('Void and Correct', () => {
  async function submitVoid(reason = 'Wrong customer') {
    await pressButton('Void');
    await fillField('Reason', reason);
    await pressButton('Void transaction');
  }

  test('are hidden from staff without the right', async () => {
    const { owner, url } = await createLedger();
    await renderApp({ member: await addTeller(owner), url });
    await findRow(/Recorded by/);

    expect(screen.queryByRole('button', { name: /^(Void|Correct)$/ })).toBeNull();
  });

  test('say that they need a connection', async () => {
    const { owner, url } = await createLedger();
    const app = await renderApp({ member: owner, url });
    await findRow(/Recorded by/);

    app.phone.network.setConnected(false);
    await app.runSync();

    expect(await screen.findByText('Correcting and voiding need a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Void' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Correct' })).toBeDisabled();
  });

  test('a void shows who made it and why', async () => {
    const { owner, url } = await createLedger();
    await renderApp({ member: await addTeller(owner, { canVoid: true }), url });

    await submitVoid();

    expect(await findRow(/Voided by/)).toHaveTextContent(/Tala Teller/);
    expect(await findRow(/Reason/)).toHaveTextContent(/Wrong customer/);
    expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
  });

  test('a void needs a reason', async () => {
    const { owner, url } = await createLedger();
    const { phone } = await renderApp({ member: owner, url });

    await submitVoid('   ');

    expect(await screen.findByText('Enter the reason for voiding.')).toBeOnTheScreen();
    expect(phone.network.getRequests(/void$/)).toEqual([]);
  });

  test('a failed void keeps the reason', async () => {
    const { owner, url } = await createLedger();
    const { phone } = await renderApp({ member: owner, url });
    phone.network.failRequests('drop_request', { route: /void$/ });

    await submitVoid();

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong customer');
  });

  test('staff cannot void into a negative balance', async () => {
    const { owner, account, url } = await createLedger();
    const withdrawal = buildTransactionDraft(account, { type: 'withdrawal', amountMinor: 800 });
    await recordTransaction(owner, withdrawal.request);
    await renderApp({ member: await addTeller(owner, { canVoid: true }), url });

    await submitVoid();

    await screen.findByRole('button', { name: 'Void transaction', disabled: false });
    expect(screen.getByText(/Only the owner can confirm it/)).toBeOnTheScreen();
    expect(await getServerBalances(owner, account.id)).toEqual({ USD: 9_000 });
  });

  test('the owner is asked about an overdraft that only the server saw', async () => {
    const { owner, account, url } = await createLedger();
    const { phone } = await renderApp({ member: owner, url });
    const releaseVoid = phone.network.holdRequests({ route: /void$/ });
    await submitVoid();

    const withdrawal = buildTransactionDraft(account, { type: 'withdrawal', amountMinor: 800 });
    await recordTransaction(owner, withdrawal.request);
    releaseVoid();
    await pressButton('Void and allow negative balance');

    await findRow(/Voided by/);
    expect(await getServerBalances(owner, account.id)).toEqual({ USD: -800 });
  });
});
