import { createOffice } from '../test/server';
import { chooseFiles, expect, getShareSheet, test } from './support';

const CUSTOMERS = buildCsvFile(
  '\uFEFFName;Phone;USD;EUR\r\nHarbor Trading;0599123456;1.250,50;\r\nليلى حداد;;-20;7,5\r\n'
);

function buildCsvFile(text) {
  return { name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function openPreview(openApp, member, file) {
  const page = await openApp({ member, path: '/import' });
  await chooseFiles(page.getByRole('button', { name: 'Choose a file' }), file);
  return page;
}

async function importCustomers(openApp, member) {
  const page = await openPreview(openApp, member, CUSTOMERS);
  await page.getByRole('button', { name: 'Import 2 customers' }).click();
  await page.getByRole('button', { name: 'Go to Accounts' }).click();
  return page;
}

test('imported customers appear with their balances', async ({ owner, openApp }) => {
  const page = await importCustomers(openApp, owner);

  await expect(page.getByRole('button', { name: /Harbor Trading/ })).toContainText('1,250.50 USD');
  await expect(page.getByRole('button', { name: /ليلى حداد/ })).toContainText('-20.00 USD');
});

test('the same file has nothing to import a second time', async ({ owner, openApp }) => {
  await importCustomers(openApp, owner);

  const page = await openPreview(openApp, owner, CUSTOMERS);

  await expect(page.getByText('there’s nothing to import')).toBeVisible();
});

test('a problem is shown by row and column', async ({ owner, openApp }) => {
  const page = await openPreview(openApp, owner, buildCsvFile('Name,USD\nAmal,5\nBilal,ten\n'));

  await expect(page.getByRole('row', { name: /Row 3/ })).toContainText(/USD.*ten.*isn’t an amount/);
});

test('exported balances read the same in a new business', async ({ server, owner, openApp }) => {
  const page = await importCustomers(openApp, owner);
  await page.goto('/export');
  await page.getByRole('button', { name: 'All balances' }).click();
  await page.getByRole('button', { name: 'Export Excel file' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getShareSheet(page).getByRole('link', { name: 'Download' }).click(),
  ]);

  const preview = await openPreview(openApp, await createOffice(server), await download.path());

  await expect(preview.getByRole('row', { name: 'Total' })).toHaveText([
    /1,230\.50 USD/,
    /7\.50 EUR/,
  ]);
  await expect(preview.getByRole('button', { name: 'Import 2 customers' })).toBeEnabled();
});
