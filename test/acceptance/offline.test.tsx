import {
  createAccount,
  createOffice,
  fillField,
  findBalance,
  getServerTransactions,
  pressButton,
  renderApp,
  screen,
  waitFor,
} from '~test/render';

test('check 9: a deposit recorded offline is pending, then saved exactly once', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const { phone } = await renderApp({ member: owner, url: `/accounts/${account.id}` });
  phone.network.setConnected(false);

  await pressButton('Deposit');
  await fillField('Amount', '100');
  await pressButton('Save');
  await pressButton('Confirm');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await findBalance('100.00 USD')).toBeOnTheScreen();
  expect(screen.getByText('Unsynced')).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 entry pending')).toBeOnTheScreen();
  expect(await getServerTransactions(owner)).toEqual([]);

  // The first response is lost, so the phone sends the deposit a second time.
  phone.network.failRequests('drop_response', { route: 'POST /transactions', count: 1 });
  phone.network.setConnected(true);

  expect(await screen.findByText(/#1/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/pending|unsynced/i)).not.toBeOnTheScreen());
  expect(await findBalance('100.00 USD')).toBeOnTheScreen();
  expect(await getServerTransactions(owner)).toMatchObject([{ amountMinor: 10_000 }]);
});
