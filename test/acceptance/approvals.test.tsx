import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  findBalance,
  getServerBalances,
  getServerTransactions,
  pressButton,
  renderApp,
  screen,
  startServices,
} from '~test/render';

test('two tellers each pay 400 from 500 offline, and approval leaves -300 once', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner, { balances: { USD: 50_000 } });
  const accountUrl = `/accounts/${account.id}`;
  const secondTeller = await addTeller(owner, { displayName: 'Sami Second' });
  const firstApp = await startServices({ member: await addTeller(owner) });
  const secondApp = await renderApp({ member: secondTeller, url: accountUrl });
  firstApp.phone.network.setConnected(false);
  secondApp.phone.network.setConnected(false);

  const firstDraft = buildTransactionDraft(account, { type: 'withdrawal', amountMinor: 40_000 });
  await firstApp.getMemberServices().outbox.enqueueItem(firstDraft);
  await pressButton('Withdraw');
  await fillField('Amount', '400');
  await pressButton('Save');
  await pressButton('Confirm');

  firstApp.phone.network.setConnected(true);
  await firstApp.runSync();
  secondApp.phone.network.setConnected(true);
  await pressButton('Send to owner');
  await screen.findByText(/Sent to the owner/);
  await secondApp.runSync();
  expect(await getServerBalances(owner, account.id)).toEqual({ USD: 10_000 });

  // The first response is lost and the list is stale, so the owner sends Approve twice.
  const ownerApp = await renderApp({ member: owner });
  ownerApp.phone.network.failRequests('drop_response', { route: /\/approve$/, count: 1 });
  await pressButton('1 request needs your approval');
  await pressButton('Approve');
  await screen.findByText('Approve this request?');
  const releaseUpdates = ownerApp.phone.network.holdRequests({ route: 'GET /approval-requests' });
  await pressButton('Approve');
  await screen.findByText(/Can’t reach the server/);
  await pressButton('Approve');
  await screen.findByText('Approved and recorded');
  releaseUpdates();

  expect(await getServerBalances(owner, account.id)).toEqual({ USD: -30_000 });
  expect(await getServerTransactions(owner, { type: 'withdrawal' })).toMatchObject([
    { createdBy: secondTeller.staffId, approvedBy: owner.staffId },
    { clientId: firstDraft.request.clientId, approvedBy: null },
  ]);

  await secondApp.restartApp(accountUrl);
  expect(await screen.findByText('Your request was approved')).toBeOnTheScreen();
  await pressButton('Got it');
  expect(await findBalance('-300.00 USD')).toBeOnTheScreen();
});
