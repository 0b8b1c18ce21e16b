import {
  addTeller,
  buildAccountDraft,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  pressButton,
  renderApp,
  screen,
} from '~test/render';

let owner;

beforeEach(async () => {
  owner = await createOffice();
});

async function getServerAccounts() {
  return (await owner.api.get('/accounts')).data.items;
}

describe('a new customer', () => {
  const openForm = () => renderApp({ member: owner, url: '/accounts/new' });

  test('is usable offline and reaches the server after reconnecting', async () => {
    const app = await openForm();
    app.phone.network.setConnected(false);
    await fillField('Name', ' Noor Khalil ');
    await fillField('Phone', '٠٥٩٩');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Deposit' })).toBeEnabled();

    app.phone.network.setConnected(true);
    await app.runSync();
    expect(await getServerAccounts()).toMatchObject([
      { name: 'Noor Khalil', phone: '0599', note: null },
    ]);
  });

  test('needs a name', async () => {
    await openForm();
    await fillField('Name', '  ');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
  });

  test('gets a hint only for a name that exists in full', async () => {
    await createAccount(owner, { name: 'Zoë Müller', phone: '050' });
    await openForm();
    await fillField('Name', 'zoe');
    expect(screen.queryByText(/already a customer/)).toBeNull();

    await fillField('Name', 'zoe muller');
    expect(await screen.findByText(/already a customer/)).toBeOnTheScreen();
  });

  test('stays in the form if it cannot be stored', async () => {
    const { phone } = await openForm();
    phone.storage.failWrites({ prefix: 'outbox/' });
    await fillField('Name', 'Noor Khalil');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor Khalil');
  });

  test('keeps its id when it is retried', async () => {
    const draft = buildAccountDraft();
    const { id } = draft.request;
    const firstApp = await renderApp({ member: owner });
    const { outbox } = firstApp.getMemberServices();
    firstApp.phone.network.failRequests('invalid_request', { route: 'POST /accounts', count: 1 });
    await outbox.enqueueItem(draft);
    await firstApp.runSync();
    await outbox.markFailureSeen(id);

    const app = await firstApp.restartApp(`/accounts/new?retryId=${id}`);
    await fillField('Name', 'Noor K.');
    await pressButton('Save');
    await screen.findByText('Noor K.');
    await app.runSync();

    expect(await getServerAccounts()).toMatchObject([{ id, name: 'Noor K.' }]);
  });
});

describe('an existing customer', () => {
  async function openForm({ member = owner, balances = {} } = {}) {
    const account = await createAccount(owner, { phone: '050', note: 'Call first', balances });
    return { account, app: await renderApp({ member, url: `/accounts/${account.id}/edit` }) };
  }

  test("keeps a colleague's concurrent edit of another field", async () => {
    const { account, app } = await openForm();
    await owner.api.patch(`/accounts/${account.id}`, { phone: '052' });
    await app.runSync();
    await fillField('Note', '');
    await pressButton('Save');
    await screen.findByText('Changes saved');

    expect(await getServerAccounts()).toMatchObject([{ phone: '052', note: null }]);
  });

  test('cannot be edited offline', async () => {
    const { app } = await openForm();
    app.phone.network.setConnected(false);

    expect(await screen.findByText('Editing a customer needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('is deleted if it has no transactions', async () => {
    await openForm();
    await pressButton('Delete customer');
    await pressButton('Delete');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Archived accounts' })).toBeNull();
  });

  test('is archived with its balance if it has transactions', async () => {
    await openForm({ balances: { USD: 500 } });
    await pressButton('Archive account');
    await pressButton('Archive');
    await pressButton('Archived accounts');

    expect(await screen.findByRole('button', { name: /Amal/ })).toHaveTextContent(/5\.00 USD/);
  });

  test('cannot be archived while it has a pending transaction', async () => {
    const { account, app } = await openForm();
    app.phone.network.holdRequests({ route: 'POST /transactions' });
    await app.getMemberServices().outbox.enqueueItem(buildTransactionDraft(account));

    expect(await screen.findByRole('button', { name: 'Archive account' })).toBeDisabled();
  });

  test('cannot be deleted by staff', async () => {
    await openForm({ member: await addTeller(owner) });

    await screen.findByLabelText('Name');
    expect(screen.queryByRole('button', { name: 'Delete customer' })).toBeNull();
  });
});
