import { randomUUID } from 'node:crypto';
import { createAccount, readMailedCode } from '../test/server';
import { expect, test } from './support';

test('a teller follows a mailed invitation to a first deposit', async ({
  server,
  owner,
  openApp,
}) => {
  const email = `${randomUUID()}@example.com`;
  await createAccount(owner, { name: 'Amal Haddad' });
  const ownerPage = await openApp({ member: owner, path: '/settings/staff' });
  await ownerPage.getByRole('button', { name: 'Invite staff' }).click();
  await ownerPage.getByRole('textbox', { name: 'Email' }).fill(email);
  await ownerPage.getByRole('button', { name: 'Send invitation' }).click();

  const code = await readMailedCode(server, email);
  const page = await openApp({ path: `${server.apiUrl}/invite?code=${code}` });
  // A browser cannot open the app's URL scheme, so the preview opens the same route.
  const appLink = await page.getByRole('link', { name: 'Open Mizan' }).getAttribute('href');
  await page.goto(appLink!.replace('mizan://', '/'));
  await page.getByLabel('Your name').fill('Dana Levi');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('button', { name: 'Accept invitation' }).click();

  await page.getByRole('button', { name: /Amal Haddad/ }).click();
  await page.getByRole('button', { name: 'Deposit' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('250');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('table', { name: 'Balances' })).toContainText('250.00 USD');
  await expect
    .poll(async () => (await owner.api.get('/transactions')).data.items)
    .toMatchObject([{ type: 'deposit', amountMinor: 25_000, createdByName: 'Dana Levi' }]);
  await expect(ownerPage.getByRole('button', { name: /Dana Levi/ })).toContainText('Active');
});
