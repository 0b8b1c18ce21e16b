import {
  addTeller,
  createFakePhone,
  createOffice,
  fillField,
  pressButton,
  renderApp,
  screen,
} from '~test/render';

const CURRENCIES = ['ILS', 'USD', 'JOD'];
const TYPED_RATES = {
  base: 'ILS',
  quotes: { USD: '3.70', JOD: '5.20' },
  quoteDirections: { USD: 'divide', JOD: 'divide' },
};

let owner;
beforeEach(async () => {
  owner = await createOffice({ mainCurrency: 'ILS', currencies: CURRENCIES });
});

async function openTypedRates({ mainCurrency = 'ILS', phone } = {}) {
  await owner.api.put('/rates', TYPED_RATES);
  await owner.api.patch('/business', { mainCurrency });
  return renderApp({ member: owner, url: '/rates', phone });
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Rates saved');
  const { fetchedAt, ...snapshot } = (await owner.api.get('/rates')).data;
  return snapshot;
}

test('rates are stored as typed, and only for the currencies on the screen', async () => {
  await renderApp({ member: owner, url: '/rates' });
  await fillField('ILS for 1 USD', '3,70');
  await fillField('ILS for 1 JOD', '5.20');

  expect(await saveForm()).toEqual(TYPED_RATES);
});

test('a rate can be typed in the other direction', async () => {
  await openTypedRates();
  await pressButton('Swap the direction of the USD rate');
  await fillField('USD for 1 ILS', '0.27');

  expect(await saveForm()).toMatchObject({
    quotes: { USD: '0.27' },
    quoteDirections: { USD: 'multiply' },
  });
});

test('a swap shows the reciprocal and saves the unrounded rate', async () => {
  await openTypedRates();
  await pressButton('Swap the direction of the USD rate');

  expect(screen.getByLabelText('USD for 1 ILS')).toHaveDisplayValue('0.27027027027');
  expect(await saveForm()).toEqual(TYPED_RATES);
});

test('confirming the rates after the main currency changed loses no precision', async () => {
  await openTypedRates({ mainCurrency: 'JOD' });

  expect(await screen.findByLabelText('USD for 1 JOD')).toHaveDisplayValue('1.405405405405');
  expect(await saveForm()).toEqual(TYPED_RATES);
});

test('a rate edited after the main currency changed is stored against it', async () => {
  await openTypedRates({ mainCurrency: 'JOD' });
  await fillField('USD for 1 JOD', '1.41');

  expect(await saveForm()).toEqual({
    base: 'JOD',
    quotes: { ILS: '5.20', USD: '1.41' },
    quoteDirections: { ILS: 'multiply', USD: 'multiply' },
  });
});

test('an emptied field removes its quote', async () => {
  await openTypedRates();
  await fillField('ILS for 1 JOD', '');

  expect((await saveForm()).quotes).toEqual({ USD: '3.70' });
});

test.each([
  ['0', 'Enter a rate above zero.'],
  ['3.7.1', 'Enter a rate above zero.'],
  ['1000000001', 'This rate is too large.'],
  ['3.1234567890123', 'Use at most 12 decimals.'],
])('the rate %s is refused beside its field', async (rate, expectedMessage) => {
  const { phone } = await openTypedRates();
  await fillField('ILS for 1 USD', rate);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(phone.network.getRequests('PUT /rates')).toEqual([]);
});

test('a failed save is reported and keeps the typed rate', async () => {
  const { phone } = await openTypedRates();
  await fillField('ILS for 1 USD', '3.75');
  phone.network.setConnected(false);
  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('ILS for 1 USD')).toHaveDisplayValue('3.75');
});

test('a failed load offers a retry', async () => {
  const phone = createFakePhone();
  const stopFault = phone.network.failRequests('internal_error', { route: 'GET /rates' });
  await openTypedRates({ phone });
  await screen.findByText('Couldn’t load this');
  stopFault();
  await pressButton('Retry');

  expect(await screen.findByLabelText('ILS for 1 USD')).toHaveDisplayValue('3.70');
});

test('a business with one currency is told to add another', async () => {
  await owner.api.patch('/business', { currencies: ['ILS'] });
  await renderApp({ member: owner, url: '/rates' });

  expect(await screen.findByText('Only one currency')).toBeOnTheScreen();
});

test.each(['/rates', '/pair-rates'])('staff cannot open %s', async (url) => {
  const app = await renderApp({ member: await addTeller(owner), url });
  expect(app.getPathname()).toBe('/');
});
