import { expect, test } from './support';

test('switching to Arabic mirrors the layout', async ({ owner, openApp }) => {
  const page = await openApp({ member: owner, path: '/settings' });

  await page.getByRole('button', { name: 'Language' }).click();
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('radio', { name: 'العربية' }).click(),
  ]);

  const firstTab = await page.getByRole('tab', { name: 'الحسابات' }).boundingBox();
  const lastTab = await page.getByRole('tab', { name: 'الإعدادات' }).boundingBox();
  expect(firstTab!.x).toBeGreaterThan(lastTab!.x);
});
