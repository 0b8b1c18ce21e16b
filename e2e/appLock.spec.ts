import { createAccount } from '../test/server';
import { enterPasscode, expect, test } from './support';

test('a link to an account opens only after the passcode', async ({ owner, openApp }) => {
  const account = await createAccount(owner, { name: 'Amal Haddad' });
  const page = await openApp({ member: owner, path: '/settings' });
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.click();
  await enterPasscode(page);
  await expect(lockSwitch).toBeChecked();
  const heading = page.getByRole('heading', { name: 'Amal Haddad' });

  await page.goto(`/accounts/${account.id}`);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Mizan is locked')).toBeVisible();
  await expect(heading).toBeHidden();

  await page.getByRole('button', { name: 'Try again' }).click();
  await enterPasscode(page);
  await expect(heading).toBeVisible();
});
