import {
  act,
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  findBalance,
  fireEvent,
  getServerBalances,
  getServerTransactions,
  pressButton,
  pressControl,
  renderApp,
  screen,
  waitFor,
} from '~test/render';
import { findBalanceChange, findBreakdownFigure, saveAmount } from './formHelpers';

let owner;
let account;

beforeEach(async () => {
  owner = await createOffice();
  account = await createAccount(owner, { note: 'Ask for her passport', balances: { USD: 3_700 } });
});

async function openForm(action: string, member = owner) {
  const app = await renderApp({ member, url: `/accounts/${account.id}` });
  // A query by role and name would also match the history's "Deposit" row.
  fireEvent.press(await screen.findByLabelText(action));
  return app;
}

describe('the form', () => {
  test('updates the breakdown while the amount is typed', async () => {
    await openForm('Withdraw');
    await pressControl('tab', 'Percent');
    await fillField('Commission percentage', '2');
    await fillField('Amount', '25');

    expect(await findBreakdownFigure('0.50 USD')).toBeOnTheScreen();
    expect(await findBreakdownFigure('-25.50 USD')).toBeOnTheScreen();
  });

  test('reports excess decimals before Save, and calculates nothing from them', async () => {
    await openForm('Deposit');
    await fillField('Amount', '2,450');

    expect(await screen.findByRole('alert')).toHaveTextContent(/at most 2 decimals/);
    expect(screen.getByLabelText('Breakdown')).not.toHaveTextContent(/\d/);
  });

  test('shows the note of a newly chosen account', async () => {
    await createAccount(owner, { name: 'Bilal Nasser', note: 'Pays on Fridays' });
    await openForm('Deposit');
    await pressButton('Customer');
    await pressControl('radio', 'Bilal Nasser');

    expect(await screen.findByText('Pays on Fridays')).toBeOnTheScreen();
    expect(screen.queryByText('Ask for her passport')).toBeNull();
  });

  test('requires the receiver of a transfer', async () => {
    await openForm('Transfer');
    await saveAmount('10');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a customer.');
  });

  test('prefills a fixed default commission only in its currency', async () => {
    const commission = { type: 'deposit', commissionType: 'fixed', commissionValue: '5' };
    await owner.api.patch('/business', {
      defaultCommissions: [{ ...commission, currency: 'USD' }],
    });
    await openForm('Deposit');
    await fillField('Amount', '100');
    expect(await findBreakdownFigure('+95.00 USD')).toBeOnTheScreen();

    await pressControl('radio', 'EUR');
    expect(await findBreakdownFigure('+100.00 EUR')).toBeOnTheScreen();
  });

  test('asks before discarding a typed amount', async () => {
    await openForm('Deposit');
    await fillField('Amount', '100');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('100');
  });

  test('reads no pending item on a keystroke', async () => {
    const app = await openForm('Withdraw');
    app.phone.network.holdRequests();
    const draft = buildTransactionDraft(account);
    const readProperty = jest.fn(Reflect.get);
    const breakdown = new Proxy<typeof draft.breakdown>(draft.breakdown, { get: readProperty });
    await act(() => app.getMemberServices().outbox.enqueueItem({ ...draft, breakdown }));
    await screen.findByText(/137\.00 USD/);
    readProperty.mockClear();

    await fillField('Amount', '5');

    await findBreakdownFigure('-5.00 USD');
    expect(readProperty).not.toHaveBeenCalled();
  });
});

describe('Confirm', () => {
  test('shows the new balance and offers a receipt without waiting for the server', async () => {
    const { phone } = await openForm('Deposit');
    phone.network.holdRequests();
    await saveAmount('3');
    await pressButton('Confirm');

    expect(await findBalance('40.00 USD')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Receipt' })).toBeOnTheScreen();
  });

  test('opens the account that was chosen in a form without one', async () => {
    const app = await renderApp({ member: owner, url: '/transactions/new' });
    await pressButton('Customer');
    await pressControl('radio', 'Amal Haddad');
    await saveAmount('3');
    await pressButton('Confirm');

    expect(await findBalance('40.00 USD')).toBeOnTheScreen();
    await pressButton('Back');
    expect(app.getPathname()).toBe('/');
  });

  test('keeps the form open with an error if the item cannot be stored', async () => {
    const { phone } = await openForm('Deposit');
    phone.storage.failWrites({ prefix: 'outbox/', count: 1 });
    await saveAmount('3');
    await pressButton('Confirm');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);

    await pressButton('Confirm');
    expect(await findBalance('40.00 USD')).toBeOnTheScreen();
  });
});

describe('Confirm with two photos', () => {
  async function saveWithPhotos() {
    const app = await openForm('Deposit');
    app.phone.photoPicker.selectionCount = 2;
    await pressButton('Library');
    await screen.findByLabelText('Remove photo 2');
    await fillField('Memo', 'Rent');
    await saveAmount('3');
    return app;
  }

  async function expectSavedOnceWithPhotos(app) {
    await app.runSync();
    await app.getMemberServices().photoWorker.requestSync();
    expect(await getServerTransactions(owner, { search: 'Rent' })).toMatchObject([
      { amountMinor: 300, photoIds: [expect.any(String), expect.any(String)] },
    ]);
  }

  test('records once on a double tap', async () => {
    const app = await saveWithPhotos();
    const button = await screen.findByRole('button', { name: 'Confirm' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await findBalance('40.00 USD');

    await expectSavedOnceWithPhotos(app);
  });

  test.each(['photos/', 'outbox/'])(
    'can be repeated after a failed write to %s',
    async (prefix) => {
      const app = await saveWithPhotos();
      app.phone.storage.failWrites({ prefix, count: 1 });

      await pressButton('Confirm');
      await screen.findByText(/Couldn’t save on this phone/);
      await pressButton('Confirm');
      await findBalance('40.00 USD');

      await expectSavedOnceWithPhotos(app);
    }
  );

  test('suggests removing the photos if they cannot be stored', async () => {
    const { phone } = await saveWithPhotos();
    phone.storage.failWrites({ prefix: 'photos/' });

    await pressButton('Confirm');

    expect(await screen.findByRole('alert')).toHaveTextContent(/remove the photos/);
  });

  test('keeps the photos if the app is killed as soon as the item is stored', async () => {
    const { phone, restartApp } = await saveWithPhotos();
    phone.storage.interceptWrites((_, proceed) => proceed().then(() => phone.killProcess()), {
      prefix: 'outbox/',
      count: 1,
    });

    await pressButton('Confirm');

    await expectSavedOnceWithPhotos(await restartApp());
  });

  test('keeps the photos if the upload worker runs before the item is stored', async () => {
    const app = await saveWithPhotos();
    const { requestSync } = app.getMemberServices().photoWorker;
    app.phone.storage.interceptWrites((_, proceed) => requestSync().then(proceed), {
      prefix: 'outbox/',
      count: 1,
    });

    await pressButton('Confirm');
    await findBalance('40.00 USD');

    await expectSavedOnceWithPhotos(app);
  });
});

describe('the breakdown sheet', () => {
  test('shows both notes and both balances of a transfer', async () => {
    await createAccount(owner, { name: 'Bilal', note: 'Pays on Fridays', balances: { USD: 500 } });
    await openForm('Transfer');
    await pressButton('To');
    await pressControl('radio', 'Bilal');
    await saveAmount('10');

    expect(await findBalanceChange('37.00 USD')).toHaveTextContent(/27\.00 USD$/);
    expect(await findBalanceChange('5.00 USD')).toHaveTextContent(/15\.00 USD$/);
    expect(screen.getByText('Ask for her passport')).toBeOnTheScreen();
    expect(screen.getByText('Pays on Fridays')).toBeOnTheScreen();
  });

  test('counts pending items in the overdraft check', async () => {
    const app = await openForm('Withdraw');
    app.phone.network.setConnected(false);
    const draft = buildTransactionDraft(account, { type: 'withdrawal', amountMinor: 3_000 });
    await act(() => app.getMemberServices().outbox.enqueueItem(draft));
    await saveAmount('10');

    expect(await findBalanceChange('7.00 USD')).toHaveTextContent(/-3\.00 USD$/);
    expect(screen.getByRole('alert')).toHaveTextContent(/below zero/);
  });

  test('lets the owner confirm a negative balance', async () => {
    const app = await openForm('Withdraw');
    await saveAmount('50');
    await pressButton('Confirm negative balance');
    await app.runSync();

    expect(await getServerBalances(owner, account.id)).toEqual({ USD: -1_300 });
  });

  test('does not confirm a negative balance that the owner was not shown', async () => {
    const app = await openForm('Withdraw');
    app.phone.network.setConnected(false);
    await saveAmount('37');
    await pressButton('Confirm');
    await findBalance('0.00 USD');

    const [item] = app.getMemberServices().outbox.store.getState().items;
    expect(item?.request).toMatchObject({ confirmNegativeBalance: false });
  });

  test('lets staff send an overdraft to the owner, which changes no balance', async () => {
    await openForm('Withdraw', await addTeller(owner));
    await saveAmount('50');
    await pressButton('Send to owner');

    expect(await findBalance('37.00 USD')).toBeOnTheScreen();
    await waitFor(async () => {
      const { data } = await owner.api.get('/approval-requests');
      expect(data.items).toMatchObject([{ status: 'pending', request: { amountMinor: 5_000 } }]);
    });
  });

  test('lets staff record a deposit that leaves a balance negative', async () => {
    account = await createAccount(owner, { name: 'Bilal Nasser', balances: { USD: -5_000 } });
    await openForm('Deposit', await addTeller(owner));
    await saveAmount('10');
    await pressButton('Confirm');

    expect(await findBalance('-40.00 USD')).toBeOnTheScreen();
  });
});
