import type { FileChooser, Locator, Page } from '@playwright/test';
import { DEVICE_PASSCODE } from '../../dev/testLogins';

export async function enterPasscode(page: Page): Promise<void> {
  const input = page.getByRole('dialog', { name: 'Device passcode' }).getByLabel('Passcode');
  await input.fill(DEVICE_PASSCODE);
  await input.press('Enter');
}

/** Holds the shared text, or the file's name with its document or a Download link. */
export function getShareSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Share sheet' });
}

/** Returns the HTML that a phone would have rendered into the shared PDF. */
export function readSharedHtml(page: Page): Promise<string> {
  return getShareSheet(page)
    .locator('iframe')
    .evaluate((frame: HTMLIFrameElement) => frame.srcdoc);
}

/** Clicks a button that opens the camera, the photo library or the document picker. */
export async function chooseFiles(
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}
