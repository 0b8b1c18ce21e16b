import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';
import { PREVIEW_SETTINGS_KEY, type PreviewSettings } from '../../dev/device/previewSettings';
import { createOffice, getSharedTestServer, type Member, type TestServer } from '../../test/server';
import { createSessionItems } from './createSessionItems';

interface AppOptions {
  /** The app starts signed out if this is omitted. */
  member?: Member;
  path?: string;
  /** The phone's system language. */
  language?: 'en' | 'ar' | 'he';
  colorScheme?: 'light' | 'dark';
  width?: number;
  settings?: Partial<PreviewSettings>;
}

interface Fixtures {
  server: TestServer;
  /** The owner of a new office that has USD and EUR and no customers. */
  owner: Member;
  /** Launches the app on a new phone. An uncaught error in the app fails the test. */
  openApp(options?: AppOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: ({}, provideFixture) => provideFixture(getSharedTestServer()),

  owner: async ({ server }, provideFixture) => provideFixture(await createOffice(server)),

  async openApp({ browser, server }, provideFixture) {
    const origin = process.env.MIZAN_TEST_PREVIEW_URL!;
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async (options = {}) => {
      const { member, path = '/', language = 'en', colorScheme, width = 390 } = options;
      const layoutDirection = language === 'en' ? 'ltr' : 'rtl';
      const settings = { apiUrl: server.apiUrl, layoutDirection, ...options.settings };
      const localStorage = Object.entries({
        [PREVIEW_SETTINGS_KEY]: JSON.stringify(settings),
        ...(member && (await createSessionItems(member))),
      }).map(([name, value]) => ({ name, value }));

      const context = await browser.newContext({
        baseURL: origin,
        locale: language,
        colorScheme,
        viewport: { width, height: 800 },
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
