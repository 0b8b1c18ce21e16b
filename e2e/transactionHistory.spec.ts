import { createAccount, type Member, recordTransaction } from '../test/server';
import { chooseFiles, expect, test } from './support';

async function recordDeposit(member: Member, name: string, amountMinor: number) {
  const { id: accountId } = await createAccount(member, { name });
  return recordTransaction(member, { type: 'deposit', accountId, currency: 'USD', amountMinor });
}

test('a search finds an Arabic name in another spelling', async ({ owner, openApp }) => {
  await recordDeposit(owner, 'أحمد خليل', 9_800);
  await recordDeposit(owner, 'Dana Levi', 7_000);
  const page = await openApp({ member: owner, path: '/transactions' });
  await expect(page.getByText('+70.00 USD')).toBeVisible();

  await page.getByRole('searchbox', { name: 'Name, memo or number' }).fill('احمد');

  await expect(page.getByText('+70.00 USD')).toBeHidden();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByText('+98.00 USD')).toBeVisible();
});

test('a voided transaction is struck through in the list', async ({ owner, openApp }) => {
  await recordDeposit(owner, 'Amal Haddad', 9_800);
  const page = await openApp({ member: owner, path: '/transactions' });

  await page.getByText('+98.00 USD').click();
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await page.getByLabel('Reason').fill('Wrong customer');
  await page.getByRole('button', { name: 'Void transaction' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  const amount = page.getByRole('button', { name: /Voided on/ }).getByText('+98.00 USD');
  await expect(amount).toHaveCSS('text-decoration-line', 'line-through');
});

test('a photo that is added on one phone can be zoomed on another', async ({ owner, openApp }) => {
  const path = `/transactions/${(await recordDeposit(owner, 'Amal Haddad', 9_800)).id}`;
  const uploadingPage = await openApp({ member: owner, path });
  const viewingPage = await openApp({ member: owner, path });

  await chooseFiles(uploadingPage.getByRole('button', { name: 'Library' }), 'assets/icon.png');
  await viewingPage.getByRole('button', { name: 'Photo 1' }).click();
  const image = viewingPage.getByRole('img', { name: 'Photo 1' });
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
  await viewingPage.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(900);
});
