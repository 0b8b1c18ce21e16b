import { act, createOffice, renderComponent, screen } from '~test/render';
import { MainCurrencyTotal } from '../ui/MainCurrencyTotal';

const HOUR_MS = 3_600_000;
const RATES = { base: 'ILS', quotes: { USD: '3.70' }, quoteDirections: { USD: 'divide' } };
const MILLION_USD = { currency: 'USD', amountMinor: 100_000_000n };

async function renderTotal(balances = [MILLION_USD]) {
  const owner = await createOffice({ mainCurrency: 'ILS', currencies: ['ILS', 'USD', 'EUR'] });
  await owner.api.put('/rates', RATES);
  const { phone } = await renderComponent(<MainCurrencyTotal balances={balances} />, {
    member: owner,
  });
  await screen.findByText('3,700,000.00 ILS');
  return { owner, phone };
}

test('the total shows the date of its rates', async () => {
  await renderTotal();
  expect(screen.getByText(/^Rates from \d+ \w+ \d{4}/)).toBeOnTheScreen();
});

test('rates that pass 24 hours while the screen is open are labelled as old', async () => {
  const { phone } = await renderTotal();
  await act(async () => {
    phone.setAppStatus('background');
    phone.advanceClock(25 * HOUR_MS);
    phone.setAppStatus('active');
  });

  expect(await screen.findByText(/^Old rates from \d+ \w+ \d{4}$/)).toBeOnTheScreen();
});

test('a currency without a quote is flagged', async () => {
  await renderTotal([MILLION_USD, { currency: 'EUR', amountMinor: 100n }]);
  expect(screen.getByText(/EUR.* left out: rate missing/)).toBeOnTheScreen();
});

test('new rates change the total live', async () => {
  const { owner } = await renderTotal();
  await owner.api.put('/rates', { ...RATES, quotes: { USD: '3.75' } });

  expect(await screen.findByText('3,750,000.00 ILS')).toBeOnTheScreen();
});
