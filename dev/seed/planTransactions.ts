import type { TransactionFields } from '../backend/office';
import type { Currency } from './customers';
import { PAIR_RATES } from './rates';

export interface ActiveAccount {
  id: string;
  currencies: [Currency, Currency];
  memos: string[];
}

const DAY_MS = 24 * 60 * 60 * 1000;
const VISIT_INTERVAL_MS = 13 * 60 * 1000;
// The server replaces an `occurredAt` that is over 30 days old.
const HISTORY_DAY_COUNT = 26;

// Each account makes these in order. The deposits exceed the debits, so none is overdrawn.
const TRANSACTION_TYPES = [
  'deposit',
  'exchange',
  'withdrawal',
  'deposit',
  'transfer',
  'exchange',
  'withdrawal',
  'deposit',
  'transfer',
  'exchange',
] as const;

function getCounterRate(currency: Currency, toCurrency: Currency): Partial<TransactionFields> {
  for (const { base, quote, buyRate, sellRate } of PAIR_RATES) {
    if (base === currency && quote === toCurrency) return { rate: buyRate };
    if (base === toCurrency && quote === currency)
      return { rate: sellRate, rateDirection: 'divide' };
  }
  throw new Error(`PAIR_RATES has no rate between ${currency} and ${toCurrency}.`);
}

function planAccountHistory(
  account: ActiveAccount,
  accounts: ActiveAccount[]
): TransactionFields[] {
  const accountIndex = accounts.indexOf(account);
  const [currency, toCurrency] = account.currencies;
  const minorUnitCount = currency === 'JOD' ? 1000 : 100;
  const recipient = accounts.find((other) => other !== account && other.currencies[0] === currency);

  // Histories differ in length, so that the newest transactions are of every type.
  const types = TRANSACTION_TYPES.slice(0, TRANSACTION_TYPES.length - (accountIndex % 4));
  return types.map((type, index) => {
    const amountMinor = (100 + ((accountIndex * 7 + index * 5) % 13) * 50) * minorUnitCount;
    const memo = type === 'exchange' ? undefined : account.memos[index % 4];
    const fields = { type, accountId: account.id, currency, amountMinor, memo };
    switch (type) {
      case 'deposit':
        return {
          ...fields,
          amountMinor: amountMinor * 3 + 1500 * minorUnitCount,
          commissionType: 'percent',
          commissionValue: '0.5',
        };
      case 'withdrawal':
        return { ...fields, commissionType: 'fixed', commissionValue: '2' };
      case 'exchange':
        return {
          ...fields,
          toCurrency,
          ...getCounterRate(currency, toCurrency),
          commissionType: 'percent',
          commissionValue: '0.25',
        };
      case 'transfer':
        return { ...fields, toAccountId: recipient?.id };
    }
  });
}

/** Returns the transactions of the past weeks, oldest first. */
export function planTransactions(accounts: ActiveAccount[]): TransactionFields[] {
  const nowMs = Date.now();
  return accounts
    .flatMap((account, accountIndex) =>
      planAccountHistory(account, accounts).map((fields, index, history) => {
        const remainingCount = history.length - 1 - index;
        const ageDays =
          Math.round((remainingCount * HISTORY_DAY_COUNT) / history.length) + (accountIndex % 3);
        const ageMs = ageDays * DAY_MS + (accountIndex + 1) * VISIT_INTERVAL_MS;
        return { ...fields, occurredAt: new Date(nowMs - ageMs).toISOString() };
      })
    )
    .sort((first, second) => first.occurredAt.localeCompare(second.occurredAt));
}
