import {
  createOffice,
  fillField,
  pressButton,
  renderApp,
  screen,
  userEvent,
  waitFor,
  within,
} from '~test/render';

const USD_ILS = { base: 'USD', quote: 'ILS', buyRate: '3.68', sellRate: '3.72' };

let owner;

async function openPairRates(items, currencies = ['ILS', 'USD']) {
  owner = await createOffice({ mainCurrency: 'ILS', currencies });
  await owner.api.put('/pair-rates', { items });
  await renderApp({ member: owner, url: '/pair-rates' });
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Rates saved');
  return (await owner.api.get('/pair-rates')).data.items;
}

test('the owner adds a pair with its buy and sell rates', async () => {
  await openPairRates([]);
  await pressButton('Add a pair');
  await pressButton('Add');
  await fillField('USD/ILS buy rate', '3,68');
  await fillField('USD/ILS sell rate', '3.72');

  expect(await saveForm()).toMatchObject([USD_ILS]);
});

test('an office without pairs is offered no Save', async () => {
  await openPairRates([]);

  await screen.findByRole('button', { name: 'Add a pair' });
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a pair needs both rates', async () => {
  await openPairRates([USD_ILS]);
  await fillField('USD/ILS sell rate', '');
  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('a sell rate below the buy rate is refused', async () => {
  await openPairRates([USD_ILS]);
  await fillField('USD/ILS buy rate', '36.8');
  await pressButton('Save');

  expect(await screen.findByText('Can’t be below the buy rate.')).toBeOnTheScreen();
});

describe('a pair that conflicts with the rates for totals', () => {
  const INVERTED_PAIR = { ...USD_ILS, base: 'ILS', quote: 'USD' };

  test('is saved only after a question', async () => {
    await openPairRates([{ ...INVERTED_PAIR, buyRate: '0.26' }]);
    await fillField('ILS/USD buy rate', '3.68');

    await pressButton('Save');

    expect(await screen.findByText(/Check the direction.*1 USD = 3\.7 ILS/)).toBeOnTheScreen();
    expect((await owner.api.get('/pair-rates')).data.items).toMatchObject([{ buyRate: '0.26' }]);
    expect(await saveForm()).toMatchObject([INVERTED_PAIR]);
  });

  test('causes no question while it is unedited', async () => {
    await openPairRates([INVERTED_PAIR]);

    expect(await saveForm()).toMatchObject([INVERTED_PAIR]);
  });
});

test('the last pair can be removed', async () => {
  await openPairRates([USD_ILS]);
  await pressButton('Remove USD/ILS');

  expect(await saveForm()).toEqual([]);
});

test('a listed pair is not offered again in either order', async () => {
  await openPairRates([{ ...USD_ILS, base: 'ILS', quote: 'EUR' }], ['EUR', 'ILS', 'USD']);
  await pressButton('Add a pair');
  const baseChoices = within(await screen.findByLabelText('Currency you buy and sell'));
  await userEvent.press(baseChoices.getByRole('radio', { name: 'EUR' }));

  const quoteChoices = within(await screen.findByLabelText('Priced in'));
  expect(quoteChoices.getByRole('radio')).toHaveTextContent(/USD/);
});

test('with every pair listed, adding one points to the currency settings', async () => {
  await openPairRates([USD_ILS]);
  await pressButton('Add a pair');

  expect(await screen.findByText(/Every pair of your currencies is listed/)).toBeOnTheScreen();
});

test('an unedited form follows rates saved on another phone', async () => {
  await openPairRates([USD_ILS]);
  await screen.findByDisplayValue('3.68');
  await owner.api.put('/pair-rates', { items: [{ ...USD_ILS, buyRate: '3.65' }] });

  expect(await screen.findByDisplayValue('3.65')).toBeOnTheScreen();
});

test('rates saved on another phone do not replace a typed rate', async () => {
  await openPairRates([USD_ILS]);
  await fillField('USD/ILS buy rate', '3.69');
  await owner.api.put('/pair-rates', { items: [] });
  await waitFor(() => expect(screen.queryByText(/^Set \d/)).not.toBeOnTheScreen());

  expect(screen.getByLabelText('USD/ILS buy rate')).toHaveDisplayValue('3.69');
});

test('leaving with an edited rate asks first', async () => {
  await openPairRates([USD_ILS]);
  await fillField('USD/ILS buy rate', '3.69');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
