import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '~/shared/api';

type Entry = ApiSchemas['StatementEntry'];
type Section = ApiSchemas['CurrencyStatement'];
type Activity = ApiSchemas['CurrencyActivity'];
type Statement = Extract<ApiSchemas['Report'], { type: 'statement' }>;
type Summary = Extract<ApiSchemas['Report'], { type: 'daily_summary' }>;

const REPORT_FIELDS = {
  businessName: 'Test Exchange',
  startDate: '2026-03-01',
  endDate: '2026-03-10',
  generatedAt: '2026-03-10T21:30:00Z',
};

function addSums(sums: (string | null)[]): string {
  return String(sums.reduce((total, sum) => total + BigInt(sum ?? 0), 0n));
}

/** Each entry defaults to a deposit of 10,000 minor units. Balances and totals are calculated. */
export function buildSection(
  currency: string,
  entryFields: Partial<Entry>[],
  openingMinor = '0'
): Section {
  let balanceMinor = openingMinor;
  const entries = entryFields.map(({ amountMinor = '10000', ...fields }, index): Entry => {
    const isDebit = amountMinor.startsWith('-');
    balanceMinor = addSums([balanceMinor, amountMinor]);
    return {
      transactionId: randomUUID(),
      sequenceNumber: index + 1,
      type: 'deposit',
      kind: 'deposit',
      isReversal: false,
      postingDate: '2026-03-02',
      amountMinor,
      balanceMinor,
      debitMinor: isDebit ? amountMinor.slice(1) : null,
      creditMinor: isDebit ? null : amountMinor,
      commissionMinor: '0',
      exchange: null,
      otherAccountName: null,
      memo: null,
      receivedDate: null,
      voidPostingDate: null,
      ...fields,
    };
  });

  return {
    currency,
    entries,
    openingMinor,
    closingMinor: balanceMinor,
    debitMinor: addSums(entries.map((entry) => entry.debitMinor)),
    creditMinor: addSums(entries.map((entry) => entry.creditMinor)),
    commissionMinor: addSums(entries.map((entry) => entry.commissionMinor)),
  };
}

export function buildStatement(currencies: Section[], fields?: Partial<Statement>): Statement {
  return {
    ...REPORT_FIELDS,
    type: 'statement',
    account: { id: randomUUID(), name: 'Amal Haddad', phone: null, idNumber: null },
    currencies,
    entryCount: currencies.flatMap(({ entries }) => entries).length,
    ...fields,
  };
}

export function buildActivity(currency: string, fields?: Partial<Activity>): Activity {
  const zeroTotal = { count: 0, amountMinor: '0' };
  return {
    currency,
    deposits: zeroTotal,
    withdrawals: zeroTotal,
    exchangesIn: zeroTotal,
    exchangesOut: zeroTotal,
    transfers: zeroTotal,
    reversals: zeroTotal,
    openingBalances: zeroTotal,
    chargedCommissionMinor: '0',
    reversedCommissionMinor: '0',
    commissionMinor: '0',
    netMinor: '0',
    ...fields,
  };
}

export function buildSummary(fields?: Partial<Summary>): Summary {
  return {
    ...REPORT_FIELDS,
    type: 'daily_summary',
    days: [],
    totals: [],
    staff: [],
    positions: [],
    ...fields,
  };
}
