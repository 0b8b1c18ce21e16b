import { randomUUID } from 'node:crypto';
import { calculateBreakdown } from '~/entity/transaction/lib/calculateBreakdown';
import { getBalanceEffects, getReversalEffects } from '~/entity/transaction/lib/getBalanceEffects';
import type { ApiSchemas } from '~/shared/api';
import { getDateInZone } from '~/shared/date/zonedTime';
import { getExponent } from '../support/currencies';
import { applyEffects, requireAccount } from './accounts';
import { getCurrentTime, type Membership, type Office } from './database';
import { refuseRequest } from './errors';
import { publishEvents } from './events';

type Transaction = ApiSchemas['Transaction'];
type NewTransaction = ApiSchemas['NewTransaction'];

const MAX_OCCURRED_AGE_MS = 30 * 24 * 60 * 60_000;

function getLocalDate(office: Office, time: string): string {
  return getDateInZone(time, office.business.timeZone);
}

function resolveOccurredAt(occurredAt: string | null | undefined): string {
  const ageMs = Date.now() - Date.parse(occurredAt ?? '');
  return occurredAt && ageMs >= 0 && ageMs <= MAX_OCCURRED_AGE_MS ? occurredAt : getCurrentTime();
}

function getOpenAccountName(office: Office, id: string, field: string): string {
  const { name, archived } = requireAccount(office, id, field);
  return archived ? refuseRequest('account_archived', field) : name;
}

export function findByClientId(office: Office, clientId: string): Transaction | undefined {
  return office.transactions.find((transaction) => transaction.clientId === clientId);
}

export function requireTransaction(office: Office, transactionId: string): Transaction {
  return office.transactions.find(({ id }) => id === transactionId) ?? refuseRequest('not_found');
}

/** Checks every rule except those on balances, and stores nothing. */
export function buildTransaction(
  office: Office,
  request: NewTransaction,
  author: Pick<ApiSchemas['StaffMember'], 'id' | 'displayName'>
): Transaction {
  const { clientId, type, accountId, currency, amountMinor, commissionType } = request;
  const { toAccountId = null, toCurrency = null, rate = null } = request;
  if ((type === 'transfer') !== (toAccountId !== null)) {
    refuseRequest('invalid_request', 'toAccountId');
  }
  if (type !== 'exchange' && (toCurrency ?? rate) !== null) refuseRequest('invalid_request');
  if (toAccountId === accountId) refuseRequest('same_account', 'toAccountId');
  const breakdown = calculateBreakdown(request, getExponent);
  if ('error' in breakdown) refuseRequest(breakdown.error);

  const createdAt = getCurrentTime();
  const occurredAt = resolveOccurredAt(request.occurredAt);
  return {
    ...{ clientId, type, accountId, toAccountId, currency, toCurrency, amountMinor, rate },
    ...breakdown,
    id: randomUUID(),
    businessId: office.business.id,
    sequenceNumber: office.transactions.length + 1,
    accountName: getOpenAccountName(office, accountId, 'accountId'),
    toAccountName: toAccountId && getOpenAccountName(office, toAccountId, 'toAccountId'),
    rateDirection: rate ? (request.rateDirection ?? 'multiply') : null,
    commissionType,
    commissionValue: commissionType === 'none' ? '0' : request.commissionValue,
    memo: request.memo || null,
    photoIds: [],
    status: 'saved',
    voidReason: null,
    voidedAt: null,
    voidedBy: null,
    voidedByName: null,
    voidPostingDate: null,
    replacedTransactionId: null,
    replacementTransactionId: null,
    isOpeningBalance: false,
    createdBy: author.id,
    createdByName: author.displayName,
    approvedBy: null,
    approvedByName: null,
    createdAt,
    occurredAt,
    postingDate: getLocalDate(office, occurredAt),
    receivedDate: getLocalDate(office, createdAt),
  };
}

export function postTransaction(
  office: Office,
  transaction: Transaction,
  isNegativeAllowed: boolean
): void {
  applyEffects(office, getBalanceEffects(transaction), isNegativeAllowed);
  office.transactions.push(transaction);
  publishEvents(office, 'transactions', 'accounts');
}

interface VoidOptions {
  reason: string;
  isNegativeAllowed: boolean;
  replacement?: Transaction;
}

export function voidTransaction(
  { office, staffMember }: Membership,
  original: Transaction,
  { reason, isNegativeAllowed, replacement }: VoidOptions
): void {
  if (!reason.trim()) refuseRequest('invalid_request', 'reason');
  if (original.status === 'voided') refuseRequest('already_voided');
  const effects = getReversalEffects(original);
  if (replacement) effects.push(...getBalanceEffects(replacement));
  applyEffects(office, effects, isNegativeAllowed);

  original.status = 'voided';
  original.voidReason = reason;
  original.voidedAt = getCurrentTime();
  original.voidedBy = staffMember.id;
  original.voidedByName = staffMember.displayName;
  original.voidPostingDate = getLocalDate(office, original.voidedAt);
  if (replacement) {
    original.replacementTransactionId = replacement.id;
    replacement.replacedTransactionId = original.id;
    office.transactions.push(replacement);
  }
  publishEvents(office, 'transactions', 'accounts');
}

export function buildResult(
  office: Office,
  transaction: Transaction
): ApiSchemas['TransactionResult'] {
  const { replacedTransactionId } = transaction;
  const replaced = replacedTransactionId ? [requireTransaction(office, replacedTransactionId)] : [];
  const effects = [transaction, ...replaced].flatMap(getBalanceEffects);
  const accountIds = new Set(effects.map(({ accountId }) => accountId));
  return { transaction, accounts: [...accountIds].map((id) => requireAccount(office, id)) };
}
