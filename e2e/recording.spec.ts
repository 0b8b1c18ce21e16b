import type { Locator, Page } from '@playwright/test';
import { createAccount, recordTransaction } from '../test/server';
import { expect, test } from './support';

const PAIR_RATES = { items: [{ base: 'EUR', quote: 'USD', buyRate: '1.2', sellRate: '1.25' }] };

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function getLeftEdge(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().left);
}

/** Types into the field that has the focus, as a teller does. */
async function confirmAmount(page: Page, digits: string) {
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.type(digits);
  await getButton(page, 'Save').click();
  await getButton(page, 'Confirm').click();
}

test('records all four types for a new customer', async ({ owner, openApp }) => {
  await createAccount(owner, { name: 'Bilal Nasser' });
  await owner.api.put('/pair-rates', PAIR_RATES);
  const page = await openApp({ member: owner });
  const balances = page.getByRole('table', { name: 'Balances' }).getByRole('row');

  await getButton(page, 'Add customer').click();
  await page.getByLabel('Name', { exact: true }).fill('Amal Haddad');
  await getButton(page, 'Save').click();

  await getButton(page, 'Deposit').click();
  await confirmAmount(page, '1000,5');
  await expect(balances).toHaveText(['1,000.50 USD']);

  await getButton(page, 'Exchange').click();
  await confirmAmount(page, '500');
  await expect(balances).toHaveText(['400.00 EUR', '500.50 USD']);

  await getButton(page, 'Withdraw').click();
  await page.getByRole('radio', { name: 'EUR' }).click();
  await confirmAmount(page, '150');
  await expect(balances).toHaveText(['250.00 EUR', '500.50 USD']);

  await getButton(page, 'Transfer').click();
  await getButton(page, 'To').click();
  await page.getByRole('radio', { name: 'Bilal Nasser' }).click();
  await confirmAmount(page, '100');
  await expect(balances).toHaveText(['250.00 EUR', '400.50 USD']);

  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Bilal Nasser/ })).toContainText('100.00 USD');
});

test('mirrors the layout in Arabic, but not a rate', async ({ owner, openApp }) => {
  const { id: accountId } = await createAccount(owner, { name: 'أمل حداد' });
  await recordTransaction(owner, {
    type: 'deposit',
    accountId,
    currency: 'USD',
    amountMinor: 9_800,
  });
  await owner.api.put('/pair-rates', PAIR_RATES);
  const page = await openApp({ member: owner, language: 'ar', width: 320 });

  const name = page.getByText('أمل حداد');
  expect(await getLeftEdge(page.getByText('98.00 USD'))).toBeLessThan(await getLeftEdge(name));

  await name.click();
  const depositEdge = await getLeftEdge(getButton(page, 'إيداع'));
  expect(await getLeftEdge(getButton(page, 'تحويل'))).toBeLessThan(depositEdge);

  await getButton(page, 'صرف').click();
  const rateEdge = await getLeftEdge(page.getByLabel('سعر الصرف', { exact: true }));
  expect(await getLeftEdge(page.getByText(/1 EUR =\W$/))).toBeLessThan(rateEdge);
});
