import type { BalanceEffect } from '~/entity/transaction';
import type { ApiResponse, ApiSchemas } from '~/shared/api';
import { MAX_BALANCE_MINOR } from '~/shared/money';
import { getCurrentTime, type Office } from './database';
import { refuseRequest } from './errors';

type Account = ApiSchemas['Account'];

export function requireAccount(office: Office, id: string, field?: string): Account {
  const account = office.accounts.get(id);
  return account && !account.deleted ? account : refuseRequest('not_found', field);
}

/** Stores `account` at the end of the change feed. */
export function saveAccount(
  office: Office,
  account: Omit<Account, 'version' | 'updatedAt'>
): Account {
  office.lastAccountVersion += 1;
  const saved = { ...account, version: office.lastAccountVersion, updatedAt: getCurrentTime() };
  office.accounts.delete(saved.id);
  office.accounts.set(saved.id, saved);
  return saved;
}

export function readChangeFeed(
  office: Office,
  cursor: string | null | undefined,
  limit: number
): ApiResponse<'/accounts'> {
  const cursorVersion = Number(cursor ?? 0);
  const changed = [...office.accounts.values()].filter(({ version }) => version > cursorVersion);
  const items = changed.slice(0, limit);
  const nextCursor = String(items.at(-1)?.version ?? cursorVersion);
  return { items, nextCursor, hasMore: items.length < changed.length };
}

function getBalanceMinor(account: Account, currency: string): number {
  return account.balances.find((balance) => balance.currency === currency)?.amountMinor ?? 0;
}

function addEffect(account: Account, { currency, amountMinor }: BalanceEffect): Account {
  const balances = [
    ...account.balances.filter((balance) => balance.currency !== currency),
    { currency, amountMinor: getBalanceMinor(account, currency) + Number(amountMinor) },
  ].sort((left, right) => (left.currency < right.currency ? -1 : 1));
  return { ...account, balances, hasTransactions: true };
}

/** Applies all of `effects` or none. Only the final balances are checked. */
export function applyEffects(
  office: Office,
  effects: BalanceEffect[],
  isNegativeAllowed: boolean
): void {
  const changed = new Map<string, Account>();
  for (const effect of effects) {
    if (!office.business.currencies.includes(effect.currency)) refuseRequest('currency_inactive');
    const account = changed.get(effect.accountId) ?? requireAccount(office, effect.accountId);
    changed.set(account.id, addEffect(account, effect));
  }

  for (const account of changed.values()) {
    for (const { currency, amountMinor } of account.balances) {
      const isLowered = amountMinor < getBalanceMinor(requireAccount(office, account.id), currency);
      if (Math.abs(amountMinor) > MAX_BALANCE_MINOR) refuseRequest('balance_limit_exceeded');
      if (isLowered && amountMinor < 0 && !isNegativeAllowed) refuseRequest('negative_balance');
    }
  }
  changed.forEach((account) => saveAccount(office, account));
}
