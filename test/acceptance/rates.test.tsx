import {
  addTeller,
  createAccount,
  createOffice,
  fillField,
  pressButton,
  renderApp,
  screen,
  waitFor,
} from '~test/render';

let owner;
let account;
beforeEach(async () => {
  owner = await createOffice({ mainCurrency: 'ILS', currencies: ['ILS', 'USD', 'JOD'] });
  account = await createAccount(owner, { balances: { USD: 100_000_000 } });
});

test('typed rates total 1,000,000 USD exactly, also after the main currency changes', async () => {
  await renderApp({ member: owner, url: '/rates' });
  await fillField('ILS for 1 USD', '3.70');
  await fillField('ILS for 1 JOD', '5.20');
  await pressButton('Save');
  await pressButton(/Amal Haddad/);
  expect(await screen.findByText('3,700,000.00 ILS')).toBeOnTheScreen();

  await owner.api.patch('/business', { mainCurrency: 'JOD' });
  expect(await screen.findByText('711,538.462 JOD')).toBeOnTheScreen();
});

test('rates that no screen has shown work after an offline cold start', async () => {
  await owner.api.put('/rates', { base: 'USD', quotes: { ILS: '3.70' } });
  await owner.api.put('/pair-rates', {
    items: [{ base: 'USD', quote: 'ILS', buyRate: '3.68', sellRate: '3.72' }],
  });
  const app = await renderApp({ member: await addTeller(owner), url: '/transactions' });
  await waitFor(() => {
    const storedText = [...app.phone.storage.files.values()].join();
    expect(storedText).toContain('"3.70"');
    expect(storedText).toContain('"3.68"');
  });

  app.phone.network.setConnected(false);
  await app.restartApp(`/accounts/${account.id}`);
  expect(await screen.findByText('3,700,000.00 ILS')).toBeOnTheScreen();

  await pressButton('Exchange');
  expect(await screen.findByDisplayValue('3.68')).toBeOnTheScreen();
});
