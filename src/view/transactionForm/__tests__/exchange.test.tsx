import {
  createAccount,
  createOffice,
  fillField,
  findBalance,
  fireEvent,
  pressButton,
  pressControl,
  renderApp,
  screen,
  waitFor,
  within,
} from '~test/render';
import { findBreakdownFigure, saveAmount } from './formHelpers';

const USD_ILS = { base: 'USD', quote: 'ILS', buyRate: '3.68', sellRate: '3.72' };
const USD_JPY = { base: 'USD', quote: 'JPY', buyRate: '148', sellRate: '150' };

async function createQuotingOffice() {
  const owner = await createOffice({ currencies: ['USD', 'ILS', 'JPY', 'LBP'] });
  await owner.api.put('/pair-rates', { items: [USD_ILS, USD_JPY] });
  const account = await createAccount(owner, { balances: { USD: 200_000, ILS: 372_000 } });
  return { owner, accountUrl: `/accounts/${account.id}` };
}

async function openExchange() {
  const { owner, accountUrl } = await createQuotingOffice();
  await renderApp({ member: owner, url: accountUrl });
  await pressButton('Exchange');
  await pressControl('radio', 'USD → ILS');
  return owner;
}

async function chooseOtherPair(currency: string, toCurrency: string) {
  await pressControl('radio', 'Other pair');
  fireEvent.press(within(screen.getByLabelText('From currency')).getByText(currency));
  fireEvent.press(within(screen.getByLabelText('To currency')).getByText(toCurrency));
}

test('selling dollars prefills the buy rate and says when it was set', async () => {
  await openExchange();
  await fillField('Amount', '1000');

  expect(await findBreakdownFigure('+3,680.00 ILS')).toBeOnTheScreen();
  expect(screen.getByText(/1 USD = 3\.68 ILS.*, set \d/)).toBeOnTheScreen();
});

test('buying dollars at the sell rate takes the pair, the digits, Save and Confirm', async () => {
  await openExchange();
  await pressControl('radio', 'ILS → USD');
  await saveAmount('3720');
  await pressButton('Confirm');

  expect(await findBalance('3,000.00 USD')).toBeOnTheScreen();
});

test('the rate is prefilled after an offline launch, though the form was never open', async () => {
  const { owner, accountUrl } = await createQuotingOffice();
  const { phone, restartApp } = await renderApp({ member: owner });
  await waitFor(() => expect([...phone.storage.files.values()].join()).toContain('buyRate'));
  phone.network.setConnected(false);
  await restartApp(accountUrl);
  await pressButton('Exchange');

  expect(await screen.findByLabelText('Rate')).toHaveDisplayValue('3.68');
});

test("the sheet warns about a rate far from the owner's", async () => {
  await openExchange();
  await fillField('Rate', '36.8');
  await saveAmount('10');

  expect(await screen.findByRole('alert')).toHaveTextContent(/more than 3%.*1 USD = 3\.68 ILS/);
});

test('a newer quote is shown but does not replace the rate in an open form', async () => {
  const owner = await openExchange();
  await owner.api.put('/pair-rates', { items: [{ ...USD_ILS, buyRate: '3.66' }] });

  expect(await screen.findByText(/1 USD = 3\.66 ILS/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('3.68');
});

test('a pair without a quote starts with an empty rate', async () => {
  await openExchange();
  await chooseOtherPair('USD', 'LBP');

  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('');
});

test('a swapped rate divides', async () => {
  await openExchange();
  await chooseOtherPair('LBP', 'USD');
  await pressButton('Swap direction');
  await fillField('Rate', '89500');
  await fillField('Amount', '89500000');

  expect(screen.getByText(/1 USD =/)).toBeOnTheScreen();
  expect(await findBreakdownFigure('+1,000.00 USD')).toBeOnTheScreen();
});

test('a swap empties the rate, and a second swap restores the quote', async () => {
  await openExchange();
  await pressButton('Swap direction');
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('');

  await pressButton('Swap direction');
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('3.68');
});

test('a padded amount stays valid in a quoted currency without decimals', async () => {
  await openExchange();
  await fillField('Amount', '1500');
  fireEvent(screen.getByLabelText('Amount'), 'blur');
  await pressControl('radio', 'JPY → USD');

  expect(await findBreakdownFigure('+10.00 USD')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an office with one currency is told that an exchange needs two', async () => {
  const owner = await createOffice({ currencies: ['USD'] });
  await renderApp({ member: owner, url: '/transactions/new?type=exchange' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs two currencies/);
});
