import { addTeller, createAccount, recordTransaction } from '../test/server';
import { expect, test } from './support';

const getBalances = (page) => page.getByRole('table', { name: 'Balances' });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function confirmTransaction(page, action, amount) {
  await getButton(page, action).click();
  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill(amount);
  await getButton(page, 'Save').click();
  await getButton(page, 'Confirm').click();
}

let account;
let path;
test.beforeEach(async ({ owner }) => {
  account = await createAccount(owner, { name: 'Amal Haddad' });
  path = `/accounts/${account.id}`;
  const deposit = { type: 'deposit', accountId: account.id, currency: 'USD', amountMinor: 50_000 };
  await recordTransaction(owner, deposit);
});

test('a deposit made offline is listed as pending and sent on reconnecting', async ({
  owner,
  openApp,
}) => {
  const page = await openApp({ member: owner, path });
  await expect(getBalances(page)).toContainText('500.00 USD');

  await page.context().setOffline(true);
  await confirmTransaction(page, 'Deposit', '100');
  await expect(getBalances(page)).toContainText('600.00 USD');
  await getButton(page, 'Offline · 1 entry pending').click();
  await expect(page.getByRole('heading', { name: '1 entry pending' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  const { data } = await owner.api.get(path);
  expect(data.balances).toEqual([{ currency: 'USD', amountMinor: 60_000 }]);
});

test('a deposit on one phone appears on another', async ({ server, owner, openApp }) => {
  const ownerPage = await openApp({ member: owner, path });
  const tellerPage = await openApp({ member: await addTeller(server, owner), path });
  await expect(getBalances(ownerPage)).toContainText('500.00 USD');

  await confirmTransaction(tellerPage, 'Deposit', '100');

  await expect(getBalances(ownerPage)).toContainText('600.00 USD');
  await expect(ownerPage.getByText('+100.00 USD')).toBeVisible();
});

test('a refused payout reaches the owner, and the decision reaches the teller', async ({
  server,
  owner,
  openApp,
}) => {
  const ownerPage = await openApp({ member: owner, path });
  const tellerPage = await openApp({ member: await addTeller(server, owner), path });
  await expect(getBalances(tellerPage)).toContainText('500.00 USD');
  await tellerPage.context().setOffline(true);
  await confirmTransaction(tellerPage, 'Withdraw', '400');
  await confirmTransaction(ownerPage, 'Withdraw', '400');
  await expect(ownerPage.getByText('#2')).toBeVisible();
  await getButton(ownerPage, 'Back').click();

  await tellerPage.context().setOffline(false);
  await getButton(tellerPage, 'Send to owner').click();
  await getButton(ownerPage, '1 request needs your approval').click();
  await getButton(ownerPage, 'Decline').click();
  await ownerPage.getByRole('textbox', { name: 'Reason' }).fill('Call the customer back');
  await getButton(ownerPage, 'Decline').click();

  const outcome = tellerPage.getByRole('dialog', { name: 'Your request was declined' });
  await expect(outcome).toContainText('Call the customer back');
});
