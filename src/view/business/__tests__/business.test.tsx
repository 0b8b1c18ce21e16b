import {
  createAccount,
  createFakePhone,
  createOffice,
  createOwner,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '~test/render';

async function getServerBusiness(owner) {
  return (await owner.api.get('/me')).data.business;
}

async function submitSetup() {
  await fillField('Business name', ' Petra Exchange ');
  await pressButton('Create business');
}

async function saveChanges() {
  await pressButton('Save');
  await screen.findByText('Changes saved');
}

describe('setup', () => {
  test('takes its currency and time zone from the phone', async () => {
    const owner = await createOwner();
    const phone = createFakePhone({ currencyCode: 'JOD', timeZone: 'Asia/Amman' });
    await renderApp({ member: owner, phone });

    await submitSetup();

    await screen.findByText('No customers yet');
    expect(await getServerBusiness(owner)).toMatchObject({
      name: 'Petra Exchange',
      mainCurrency: 'JOD',
      currencies: ['JOD', 'USD', 'EUR'],
      timeZone: 'Asia/Amman',
    });
  });

  test('requires a name', async () => {
    await renderApp({ member: await createOwner() });

    await pressButton('Create business');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('can be retried after a lost response', async () => {
    const { phone } = await renderApp({ member: await createOwner() });
    phone.network.failRequests('drop_response', { route: 'POST /business', count: 1 });
    await submitSetup();

    await pressButton('Retry');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  test('says so if the business was set up on another phone meanwhile', async () => {
    const owner = await createOwner();
    const { phone } = await renderApp({ member: owner });
    await owner.api.post('/business', {
      name: 'Other',
      mainCurrency: 'USD',
      currencies: ['USD'],
      timeZone: 'UTC',
    });
    phone.network.failRequests('forbidden', { route: 'POST /business' });

    await submitSetup();

    expect(await screen.findByText(/already set up/)).toBeOnTheScreen();
  });

  test('can be left by signing out', async () => {
    await renderApp({ member: await createOwner() });
    await screen.findByLabelText('Business name');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('name and time zone', () => {
  test('are saved', async () => {
    const owner = await createOffice();
    await renderApp({ member: owner, url: '/settings/business' });

    await fillField('Business name', 'Petra Exchange');
    await pressButton('Time zone');
    await fillField('Search', 'Jordan');
    await pressControl('radio', 'Amman');
    await saveChanges();

    expect(await getServerBusiness(owner)).toMatchObject({
      name: 'Petra Exchange',
      timeZone: 'Asia/Amman',
    });
  });

  test('need a connection, and keep the typed text', async () => {
    const { phone } = await renderApp({ member: await createOffice(), url: '/settings/business' });
    phone.network.setConnected(false);

    await fillField('Business name', 'Petra Exchange');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Petra Exchange')).toBeOnTheScreen();
  });

  test('are not discarded without a question', async () => {
    await renderApp({ member: await createOffice(), url: '/settings/business' });
    await fillField('Business name', 'Petra Exchange');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('currencies', () => {
  test('are added and removed', async () => {
    const owner = await createOffice();
    await renderApp({ member: owner, url: '/settings/currencies' });

    await pressButton('Remove EUR');
    await pressButton('Add currencies');
    await pressControl('checkbox', 'ILS');
    await pressButton('Done');
    await saveChanges();

    expect((await getServerBusiness(owner)).currencies).toEqual(['USD', 'ILS']);
  });

  test('a new main currency becomes active', async () => {
    const owner = await createOffice();
    await renderApp({ member: owner, url: '/settings/currencies' });

    await pressButton('Main currency');
    await pressControl('radio', 'JOD');
    await saveChanges();

    expect(await getServerBusiness(owner)).toMatchObject({
      mainCurrency: 'JOD',
      currencies: ['JOD', 'USD', 'EUR'],
    });
  });

  test('the main currency and one with a balance cannot be removed', async () => {
    const owner = await createOffice({ currencies: ['USD', 'EUR', 'ILS'] });
    await createAccount(owner, { balances: { EUR: -100 } });

    await renderApp({ member: owner, url: '/settings/currencies' });

    expect(await screen.findByRole('button', { name: /^Remove/ })).toHaveAccessibleName(
      'Remove ILS'
    );
  });
});

describe('default commissions', () => {
  const DEPOSIT_COMMISSION = {
    type: 'deposit',
    commissionType: 'percent',
    commissionValue: '2',
    currency: null,
  };

  async function renderCommissions() {
    const owner = await createOffice();
    await owner.api.patch('/business', { defaultCommissions: [DEPOSIT_COMMISSION] });
    await renderApp({ member: owner, url: '/settings/commissions' });
    return owner;
  }

  test('a fixed one names its currency and leaves the others unchanged', async () => {
    const owner = await renderCommissions();

    await pressButton('Exchange');
    await pressControl('tab', 'Fixed');
    await fillField('Commission amount', '1,5');
    await pressControl('radio', 'EUR');
    await pressButton('Save');

    expect(await screen.findByText(/1\.50 EUR/)).toBeOnTheScreen();
    expect((await getServerBusiness(owner)).defaultCommissions).toEqual([
      DEPOSIT_COMMISSION,
      { type: 'exchange', commissionType: 'fixed', commissionValue: '1.50', currency: 'EUR' },
    ]);
  });

  test('None removes one', async () => {
    const owner = await renderCommissions();

    await pressButton('Deposit');
    await pressControl('tab', 'None');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Deposit', value: { text: 'None' } });
    expect((await getServerBusiness(owner)).defaultCommissions).toEqual([]);
  });

  test('a percentage above 100 is reported inline', async () => {
    await renderCommissions();

    await pressButton('Deposit');
    await fillField('Commission percentage', '150');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 100/);
  });
});
