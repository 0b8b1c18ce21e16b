import {
  addTeller,
  createAccount,
  createFakePhone,
  createOffice,
  fillField,
  pressButton,
  recordTransaction,
  renderApp,
  screen,
  within,
} from '~test/render';

const SEARCH_LABEL = 'Name, phone or ID number';

let owner;

beforeEach(async () => {
  owner = await createOffice();
});

test('an empty office offers the owner Add and Import', async () => {
  await renderApp({ member: owner });

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Import/ })).toBeOnTheScreen();
});

test('an empty office offers staff no Import', async () => {
  await renderApp({ member: await addTeller(owner) });

  await screen.findByText('No customers yet');
  expect(screen.queryByRole('button', { name: /Import/ })).toBeNull();
});

test('a failed first load is not shown as an empty office, and can be retried', async () => {
  await createAccount(owner);
  const phone = createFakePhone();
  const stopFault = phone.network.failRequests('drop_request', { route: 'GET /accounts' });
  await renderApp({ member: owner, phone });
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  stopFault();
  await pressButton('Retry');
  expect(await screen.findByText('Amal Haddad')).toBeOnTheScreen();
});

test('a row shows the phone, the note icon and the non-zero balances', async () => {
  const fields = { phone: '050-123', note: 'Call first', balances: { USD: 9_800, EUR: 500 } };
  const { id: accountId } = await createAccount(owner, fields);
  await recordTransaction(owner, {
    type: 'withdrawal',
    accountId,
    currency: 'EUR',
    amountMinor: 500,
  });
  await renderApp({ member: owner });

  const row = within(await screen.findByRole('button', { name: /Amal/ }));
  expect(row.getByText(/050-123/)).toBeOnTheScreen();
  expect(row.getByLabelText('Has a note')).toBeOnTheScreen();
  expect(row.getByText('98.00 USD')).toBeOnTheScreen();
  expect(row.queryByText(/EUR/)).toBeNull();
});

test('search works offline', async () => {
  await createAccount(owner);
  await createAccount(owner, { name: 'أحمد الخطيب' });
  const { phone } = await renderApp({ member: owner });
  phone.network.setConnected(false);

  await fillField(SEARCH_LABEL, 'احمد');

  expect(await screen.findByText('أحمد الخطيب')).toBeOnTheScreen();
  expect(screen.queryByText('Amal Haddad')).toBeNull();
});

test('a name without a match can be added', async () => {
  await renderApp({ member: owner });
  await fillField(SEARCH_LABEL, 'Noor Khalil');
  await pressButton(/Add .*Noor Khalil/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Noor Khalil');
});

test('a search that matches only an archived account leads to it', async () => {
  const { id } = await createAccount(owner, { balances: { USD: 100 } });
  await owner.api.delete(`/accounts/${id}`);
  await renderApp({ member: owner });
  await fillField(SEARCH_LABEL, 'amal');
  await pressButton('Show archived matches (1)');

  expect(await screen.findByText('Amal Haddad')).toBeOnTheScreen();
});

test("an incoming transaction renders only its account's row", async () => {
  const { id: accountId } = await createAccount(owner, { name: 'Amal' });
  await createAccount(owner, { name: 'Bilal' });
  await renderApp({ member: owner });
  // Each render of a row gives its elements a new props object.
  const amalProps = (await screen.findByText('Amal')).props;
  const bilalProps = (await screen.findByText('Bilal')).props;

  await recordTransaction(owner, { type: 'deposit', accountId, currency: 'USD', amountMinor: 500 });

  await screen.findByText('5.00 USD');
  expect(screen.getByText('Amal').props).not.toBe(amalProps);
  expect(screen.getByText('Bilal').props).toBe(bilalProps);
});
