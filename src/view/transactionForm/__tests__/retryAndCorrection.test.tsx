import {
  act,
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  getServerBalances,
  getServerTransactions,
  pressButton,
  pressControl,
  recordTransaction,
  renderApp,
  screen,
  waitFor,
} from '~test/render';
import { findBalanceChange, saveAmount } from './formHelpers';

let owner;
let account;

beforeEach(async () => {
  owner = await createOffice();
  account = await createAccount(owner);
});

describe('Retry', () => {
  async function openRetry(fields: Parameters<typeof buildTransactionDraft>[1]) {
    const draft = buildTransactionDraft(account, fields);
    const { clientId } = draft.request;
    const app = await renderApp({ member: owner });
    const { outbox } = app.getMemberServices();
    await outbox.enqueueItem(draft);
    await app.runSync();
    await outbox.markFailureSeen(clientId);
    return { clientId, app: await app.restartApp(`/transactions/new?retryId=${clientId}`) };
  }

  test('records the item under its clientId and original time', async () => {
    const occurredAt = new Date(Date.now() - 3_600_000).toISOString();
    const { app, clientId } = await openRetry({ type: 'withdrawal', memo: 'Rent', occurredAt });
    await pressButton('Save');
    await pressButton('Confirm negative balance');
    await app.runSync();

    expect(await getServerTransactions(owner)).toMatchObject([
      { clientId, occurredAt, memo: 'Rent', netMinor: -10_000 },
    ]);
  });

  test('needs another account in place of an archived one', async () => {
    const otherAccount = await createAccount(owner, { name: 'Bilal Nasser' });
    await owner.api.patch(`/accounts/${account.id}`, { archived: true });
    const { app } = await openRetry({ type: 'deposit' });
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/archived/);

    await pressButton('Customer');
    await pressControl('radio', 'Bilal Nasser');
    await pressButton('Save');
    await pressButton('Confirm');
    await app.runSync();
    expect(await getServerBalances(owner, otherAccount.id)).toEqual({ USD: 10_000 });
  });

  test('refuses an item that left the outbox while the form was open', async () => {
    const { app, clientId } = await openRetry({ type: 'withdrawal' });
    await pressButton('Save');
    await act(() => app.getMemberServices().outbox.discardItem(clientId));
    await pressButton('Confirm negative balance');

    expect(await screen.findByText(/couldn’t be found/)).toBeOnTheScreen();
    expect(app.getMemberServices().outbox.store.getState().items).toEqual([]);
  });

  test('shows no form for an unknown item', async () => {
    await renderApp({ member: owner, url: '/transactions/new?retryId=unknown' });

    expect(await screen.findByText('Nothing to retry')).toBeOnTheScreen();
  });
});

describe('Correct', () => {
  /** Opens the correction of a deposit of 100.00 USD, of which 70.00 has been withdrawn. */
  async function openCorrection(member = owner) {
    const fields = { accountId: account.id, currency: 'USD' };
    await recordTransaction(owner, { ...fields, type: 'deposit', amountMinor: 10_000 });
    await recordTransaction(owner, { ...fields, type: 'withdrawal', amountMinor: 7_000 });
    const [deposit] = await getServerTransactions(owner, { type: 'deposit' });
    const app = await renderApp({ member, url: `/transactions/new?correctId=${deposit?.id}` });
    await fillField('Reason', 'Miscounted');
    return app;
  }

  test('voids the original, records its replacement and opens it', async () => {
    const app = await openCorrection();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100.00');
    await saveAmount('90');
    await pressButton('Confirm');
    await screen.findByText('Transaction corrected');

    const [replacement, original] = await getServerTransactions(owner, { type: 'deposit' });
    expect(original).toMatchObject({ status: 'voided', voidReason: 'Miscounted' });
    expect(replacement).toMatchObject({ amountMinor: 9_000, replacedTransactionId: original?.id });
    await waitFor(() => expect(app.getPathname()).toBe(`/transactions/${replacement?.id}`));
  });

  test('requires a reason', async () => {
    await openCorrection();
    await fillField('Reason', ' ');
    await saveAmount('90');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter the reason/);
  });

  test('shows and checks only the balance after both the void and the replacement', async () => {
    await openCorrection();
    await saveAmount('90');

    expect(await findBalanceChange('30.00 USD')).toHaveTextContent(/[^\d-]20\.00 USD$/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test("shows the original account's overdraft when the account changes", async () => {
    await createAccount(owner, { name: 'Bilal Nasser' });
    await openCorrection();
    await pressButton('Customer');
    await pressControl('radio', 'Bilal Nasser');
    await pressButton('Save');

    expect(await findBalanceChange('30.00 USD')).toHaveTextContent(/-70\.00 USD$/);
    expect(screen.getByRole('button', { name: 'Confirm negative balance' })).toBeEnabled();
  });

  test('blocks an overdraft by staff, with no approval request', async () => {
    await openCorrection(await addTeller(owner, { canVoid: true }));
    await saveAmount('10');

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Send to owner' })).toBeNull();
  });

  test('needs a connection', async () => {
    const { phone } = await openCorrection();
    phone.network.setConnected(false);
    await saveAmount('90');

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent('A correction needs a connection.');
  });

  describe('after a lost response', () => {
    let app;

    async function getReplacementPhotoIds() {
      await app.getMemberServices().photoWorker.requestSync();
      const [replacement] = await getServerTransactions(owner, { type: 'deposit' });
      return replacement?.photoIds;
    }

    beforeEach(async () => {
      app = await openCorrection();
      await pressButton('Library');
      await screen.findByLabelText('Remove photo 1');
      app.phone.network.failRequests('drop_response', { route: /correct$/, count: 1 });
      await saveAmount('90');
      await pressButton('Confirm');
      await screen.findByText(/Can’t reach the server/);
    });

    test('a second Confirm completes the same correction', async () => {
      await pressButton('Confirm');

      expect(await screen.findByText('Transaction corrected')).toBeOnTheScreen();
      expect(await getServerBalances(owner, account.id)).toEqual({ USD: 2_000 });
    });

    test('a second Confirm uploads the photo once', async () => {
      await pressButton('Confirm');
      await screen.findByText('Transaction corrected');
      app = await app.restartApp();

      expect(await getReplacementPhotoIds()).toHaveLength(1);
    });

    test('the next launch uploads the photo without a second Confirm', async () => {
      app = await app.restartApp();

      expect(await getReplacementPhotoIds()).toHaveLength(1);
    });

    test('an edited correction is refused instead of being reported as saved', async () => {
      await pressButton('Close');
      await saveAmount('80');
      await pressButton('Confirm');

      expect(
        await screen.findByText('This transaction has already been voided.')
      ).toBeOnTheScreen();
    });
  });
});
