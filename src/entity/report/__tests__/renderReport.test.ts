import { createI18n } from '~/shared/i18n';
import { createFakePhone } from '~test/support';
import { getExponent } from '~test/support/currencies';
import { buildActivity, buildSection, buildStatement, buildSummary } from '~test/support/reports';
import { renderReport } from '../lib/renderReport';

function extractText(source) {
  return source
    .replace(/<[^>]+>/g, ' ')
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Adds `rows`, the visible text of each table row. */
async function renderPdf(report, { language = 'en', onProgress = () => undefined } = {}) {
  const i18n = await createI18n(createFakePhone().launchDevice());
  const context = { i18n, language, timeZone: 'Asia/Jerusalem', getExponent };
  const { source, fileName } = await renderReport(report, context, onProgress);
  return { source, fileName, rows: (source.match(/<tr.*?<\/tr>/gs) ?? []).map(extractText) };
}

const renderEntries = (entries, options) =>
  renderPdf(buildStatement([buildSection('USD', entries)]), options);

describe('statement', () => {
  test('lists the opening balance, each entry and the closing balance', async () => {
    const entries = [
      { amountMinor: '9800', commissionMinor: '200' },
      { kind: 'withdrawal', amountMinor: '-20000', postingDate: '2026-03-05' },
    ];

    const { rows } = await renderPdf(buildStatement([buildSection('USD', entries, '5000')]));

    expect(rows.slice(-5)).toEqual([
      'Date No. Description Commission Debit Credit Balance',
      '1 Mar 2026 Opening balance 50.00',
      '2 Mar 2026 1 Deposit 2.00 98.00 148.00',
      '5 Mar 2026 2 Withdrawal 200.00 -52.00',
      '10 Mar 2026 Closing balance 2.00 200.00 98.00 -52.00',
    ]);
  });

  test('names the other party of each transfer', async () => {
    const { rows } = await renderEntries([
      { kind: 'transfer_in', otherAccountName: 'Bilal' },
      { kind: 'transfer_in', otherAccountName: 'Dana' },
      { kind: 'transfer_out', otherAccountName: 'Dana', amountMinor: '-100' },
    ]);

    expect(rows.join().match(/Transfer \w+ \w+/g)).toEqual([
      'Transfer from Bilal',
      'Transfer from Dana',
      'Transfer to Dana',
    ]);
  });

  test('gives both sides of an exchange and its rate as typed', async () => {
    const sides = {
      currency: 'JPY',
      amountMinor: '15000',
      toCurrency: 'USD',
      toAmountMinor: '10000',
    };
    const exchange = { ...sides, rateBase: 'USD', rate: '150', rateQuote: 'JPY' };

    const { rows } = await renderEntries([{ kind: 'exchange_in', exchange }]);

    expect(rows.slice(-3, -1)).toEqual([
      '2 Mar 2026 1 Exchange from JPY 100.00 100.00',
      '15,000 JPY → 100.00 USD · 1 USD = 150 JPY',
    ]);
  });

  test('marks a voided entry with the day of its reversal', async () => {
    const { rows } = await renderEntries([
      { voidPostingDate: '2026-03-04' },
      { isReversal: true, sequenceNumber: 1, amountMinor: '-10000', postingDate: '2026-03-04' },
    ]);

    expect(rows.slice(-3, -1)).toEqual([
      'Voided on 4 Mar 2026',
      '4 Mar 2026 1 Reversal: Deposit 100.00 0.00',
    ]);
  });

  test('says when an entry reached the server on a later day', async () => {
    const { rows } = await renderEntries([{ receivedDate: '2026-03-03' }]);

    expect(rows).toContain('Reached the server on 3 Mar 2026');
  });

  test('includes a currency without movement', async () => {
    const statement = buildStatement([buildSection('USD', [{}]), buildSection('JOD', [], '26233')]);

    expect((await renderPdf(statement)).rows).toContain(
      'JOD · Jordanian Dinar 26.233 0.000 0.000 26.233'
    );
  });

  test('keeps every digit of a sum above 2^53', async () => {
    const { rows } = await renderEntries([{ amountMinor: '9007199254740993' }]);

    expect(rows.at(-1)).toMatch(/ 90,071,992,547,409\.93$/);
  });

  test('prints a memo of <img src=x> as that text', async () => {
    const { rows } = await renderEntries([{ memo: '<img src=x>' }]);

    expect(rows).toContain('<img src=x>');
  });

  test('turns no name, phone or ID number into markup', async () => {
    const text = '<img src=x>';
    const section = buildSection('USD', [{ kind: 'transfer_in', otherAccountName: text }]);
    const account = { name: text, phone: text, idNumber: text };

    const { source } = await renderPdf(buildStatement([section], { account, businessName: text }));

    expect(source).not.toContain('<img');
  });

  test('reports progress over all currencies', async () => {
    const onProgress = jest.fn();
    const sections = ['USD', 'EUR'].map((currency) =>
      buildSection(currency, Array(1_250).fill({}))
    );

    await renderPdf(buildStatement(sections), { onProgress });

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
  });
});

describe('daily summary', () => {
  const activity = buildActivity('USD', {
    deposits: { count: 2, amountMinor: '30000' },
    reversals: { count: 1, amountMinor: '-10000' },
    openingBalances: { count: 5, amountMinor: '700000' },
    commissionMinor: '400',
  });
  const activityRow = 'USD 300.00 2× – – – – -100.00 1× 4.00';
  const summary = buildSummary({
    totals: [activity],
    days: [{ date: '2026-03-02', currencies: [activity] }],
    staff: [{ displayName: 'Tala Teller', currencies: [activity] }],
    positions: [
      {
        currency: 'USD',
        owedToCustomersMinor: '900',
        owedByCustomersMinor: '200',
        netMinor: '700',
      },
    ],
  });

  test.each(['2 Mar 2026', 'Tala Teller'])('gives totals and counts for %s', async (heading) => {
    const { rows } = await renderPdf(summary);

    expect(rows[rows.indexOf(heading) + 1]).toBe(activityRow);
  });

  test('lists opening balances apart from turnover', async () => {
    const { rows } = await renderPdf(summary);

    expect(rows[rows.indexOf('Imported opening balances') + 2]).toBe('USD · US Dollar 5 7,000.00');
  });

  test('ends with what the office and its customers owe each other', async () => {
    const { rows } = await renderPdf(summary);

    expect(rows.slice(-2)).toEqual([
      'Currency Office owes customers Customers owe office Net owed to customers',
      'USD · US Dollar 9.00 2.00 7.00',
    ]);
  });
});

test.each([buildStatement([]), buildSummary()])(
  'an empty $type says "No transactions"',
  async (report) => {
    expect((await renderPdf(report)).source).toContain('No transactions');
  }
);

test.each(['ar', 'he'])('a report in %s is right-to-left with Western digits', async (language) => {
  const { source, rows } = await renderEntries([{}], { language });

  expect(source).toContain(`<html lang="${language}" dir="rtl">`);
  expect(rows.at(-2)).toMatch(/^2 \S+ 2026 1 \S+ 100\.00 100\.00$/);
});

test('the time of issue is in the time zone of the business', async () => {
  expect((await renderPdf(buildSummary())).source).toContain('10 Mar 2026, 23:30');
});

test.each([
  ['Statement - Amal Haddad - 2026-03-01_2026-03-10.pdf', buildStatement([])],
  ['Daily summary - Test Exchange - 2026-03-10.pdf', buildSummary({ startDate: '2026-03-10' })],
])('the file is named "%s"', async (expectedName, report) => {
  expect((await renderPdf(report)).fileName).toBe(expectedName);
});
