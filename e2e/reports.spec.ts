import { extractText, getDocumentProxy } from 'unpdf';
import { PAGINATION_SCRIPT } from '../src/shared/html/paginationScript';
import { createAccount, recordTransaction } from '../test/server';
import { buildSection, buildStatement } from '../test/support/reports';
import { expect, readSharedHtml, test } from './support';

const ENTRY_COUNT = 40;
const A4_BOUNDS_IN_POINTS = [0, 0, 595, 842];

// Makes Chromium break tables as WebKit does: anywhere, and without repeating their heads.
const WEBKIT_TABLE_STYLES = '<style>thead, tbody, tr { break-inside: auto }</style>';

/** Resolves to the HTML of the statement of an account with a withdrawal for each of `entries`. */
async function exportStatement({ owner, openApp }, entries, language = 'en') {
  const { id: accountId } = await createAccount(owner, { name: 'Amal Haddad' });
  const withdrawal = { type: 'withdrawal', accountId, currency: 'USD', amountMinor: 100 };
  for (const entry of entries) {
    await recordTransaction(owner, { ...withdrawal, confirmNegativeBalance: true, ...entry });
  }
  const page = await openApp({ member: owner, path: `/reports?accountId=${accountId}`, language });
  await page.getByRole('button', { name: 'PDF' }).click();
  return readSharedHtml(page);
}

function buildLongEntries() {
  return Array.from({ length: ENTRY_COUNT }, (_, index) => ({
    memo: `MemoStart ${'text '.repeat(10 * index)}MemoEnd`,
  }));
}

async function expectWholePages(page, source) {
  await page.setContent(source);
  const pdf = await getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
  const { text: pageTexts } = await extractText(pdf);

  expect((await pdf.getPage(1)).view.map(Math.round)).toEqual(A4_BOUNDS_IN_POINTS);
  expect(pageTexts.length).toBeGreaterThan(3);
  expect(pageTexts.join().match(/MemoEnd/g)).toHaveLength(ENTRY_COUNT);
  for (const text of pageTexts) {
    expect(text).toMatch(/Date +No\. +Description +Commission +Debit +Credit +Balance/);
    expect(text.split('MemoEnd')).toHaveLength(text.split('Withdrawal').length);
  }
}

test('each A4 page of a statement has the headings and whole entries', async ({
  owner,
  openApp,
  page,
}) => {
  await expectWholePages(page, await exportStatement({ owner, openApp }, buildLongEntries()));
});

test('the pagination script does the same where CSS does not', async ({ owner, openApp, page }) => {
  const source = await exportStatement({ owner, openApp }, buildLongEntries());

  await expectWholePages(page, source + WEBKIT_TABLE_STYLES + PAGINATION_SCRIPT);
});

for (const language of ['en', 'ar', 'he']) {
  test(`15-digit amounts fit their columns in ${language}`, async ({ owner, openApp, page }) => {
    const entry = {
      amountMinor: 999_999_999_999_999,
      commissionType: 'percent',
      commissionValue: '50',
      memo: 'x'.repeat(2_000),
    };
    await page.setContent(await exportStatement({ owner, openApp }, [entry], language));

    const overflowingTexts = await page
      .locator('td, th')
      .evaluateAll((cells) =>
        cells.filter((cell) => cell.scrollWidth > cell.clientWidth).map((cell) => cell.textContent)
      );

    await expect(page.getByText('-14,999,999,999,999.99').last()).toHaveCSS('direction', 'ltr');
    expect(overflowingTexts).toEqual([]);
  });
}

test('a memo of <img src=x> is rendered as text', async ({ owner, openApp, page }) => {
  await page.setContent(await exportStatement({ owner, openApp }, [{ memo: '<img src=x>' }], 'ar'));

  await expect(page.getByText('<img src=x>')).toBeVisible();
});

test('the preview of 20,000 entries mounts only the rows in view', async ({ owner, openApp }) => {
  const statement = buildStatement([buildSection('USD', Array(20_000).fill({}))]);
  const { id } = await createAccount(owner, { name: 'Amal Haddad' });
  const page = await openApp({ member: owner, path: `/accounts/${id}` });
  await page.route(/\/reports\?type=/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: statement })
  );
  await page.getByRole('button', { name: 'Statement' }).click();
  await page.getByRole('row', { name: 'Closing balance' }).hover();

  await page.mouse.wheel(0, 10_000_000);

  await expect(page.getByText('#20000')).toBeVisible();
  expect(await page.getByRole('row', { name: 'Deposit' }).count()).toBeLessThan(100);
});
