import {
  addTeller,
  createAccount,
  createOffice,
  fillField,
  findBalance,
  getServerBalances,
  getServerTransactions,
  pressButton,
  pressControl,
  renderApp,
  screen,
  userEvent,
} from '~test/render';

test('check 2: a deposit of 100.00 USD with a 2% commission credits 98.00', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const app = await renderApp({ member: owner, url: `/accounts/${account.id}` });

  await pressButton('Deposit');
  await fillField('Amount', '100.00');
  await pressControl('tab', 'Percent');
  await fillField('Commission percentage', '2');
  await pressButton('Save');

  expect(await screen.findByText('Review deposit')).toBeOnTheScreen();
  expect(screen.getByRole('row', { name: /^Commission/ })).toHaveTextContent(/\)2\.00 USD$/);
  expect(screen.getByRole('row', { name: /^Net/ })).toHaveTextContent(/\+98\.00 USD$/);

  await pressButton('Confirm');
  await app.runSync();

  expect(await findBalance('98.00 USD')).toBeOnTheScreen();
  expect(await getServerBalances(owner, account.id)).toEqual({ USD: 9_800 });
});

test('check 3: exchanging 50 USD at 0.9 with a 1.00 commission leaves 47 USD and 45 EUR', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner, { balances: { USD: 9_800 } });
  const app = await renderApp({ member: owner, url: `/accounts/${account.id}` });

  await pressButton('Exchange');
  await fillField('Amount', '50');
  await fillField('Rate', '0.9');
  await pressControl('tab', 'Fixed');
  await fillField('Commission amount', '1.00');
  await pressButton('Save');
  await pressButton('Confirm');
  await app.runSync();

  expect(await findBalance('47.00 USD')).toBeOnTheScreen();
  expect(await findBalance('45.00 EUR')).toBeOnTheScreen();
  expect(await getServerBalances(owner, account.id)).toEqual({ USD: 4_700, EUR: 4_500 });
});

test('check 4: typing "12,5" stores 12.50', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const app = await renderApp({ member: owner, url: `/accounts/${account.id}` });

  await pressButton('Deposit');
  await userEvent.type(await screen.findByLabelText('Amount'), '12,5');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');

  await pressButton('Save');
  await pressButton('Confirm');
  await app.runSync();

  expect(await getServerBalances(owner, account.id)).toEqual({ USD: 1_250 });
});

test('check 5: the note is shown on Account detail and on the Withdraw form', async () => {
  const owner = await createOffice();
  await createAccount(owner, { name: 'Amal Haddad', note: 'Ask for her passport' });
  const app = await renderApp({ member: owner });

  await pressButton(/Amal Haddad/);
  expect(await screen.findByText('Ask for her passport')).toBeOnTheScreen();

  await pressButton('Withdraw');
  expect(app.getPathname()).toBe('/transactions/new');
  expect(await screen.findByText('Ask for her passport')).toBeOnTheScreen();
});

test('check 6: a transfer of 10 USD leaves the sender 37 and the receiver 10', async () => {
  const owner = await createOffice();
  const sender = await createAccount(owner, { balances: { USD: 4_700 } });
  const receiver = await createAccount(owner, { name: 'Bilal Nasser' });
  const app = await renderApp({ member: owner, url: `/accounts/${sender.id}` });

  await pressButton('Transfer');
  await pressButton('To');
  await pressControl('radio', 'Bilal Nasser');
  await fillField('Amount', '10');
  await pressButton('Save');
  await pressButton('Confirm');
  await app.runSync();

  expect(await findBalance('37.00 USD')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /Bilal/ })).toHaveTextContent(/10\.00 USD/);
  expect(await getServerBalances(owner, sender.id)).toEqual({ USD: 3_700 });
  expect(await getServerBalances(owner, receiver.id)).toEqual({ USD: 1_000 });
});

test('check 7: staff are warned and cannot save a withdrawal of 50 USD from 37', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner, { balances: { USD: 3_700 } });
  const app = await renderApp({ member: await addTeller(owner), url: `/accounts/${account.id}` });

  await pressButton('Withdraw');
  await fillField('Amount', '50');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /below zero/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Confirm/ })).toBeNull();
  await app.runSync();
  expect(await getServerTransactions(owner, { type: 'withdrawal' })).toEqual([]);
});
