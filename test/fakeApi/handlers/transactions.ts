import type { ApiQuery, ApiSchemas } from '~/shared/api';
import { createSearchMatcher, normalizeSearchText } from '~/shared/search';
import { requireMember, requireVoidPermission } from '../access';
import type { Membership } from '../database';
import { http } from '../http';
import { paginateItems } from '../paginate';
import {
  buildResult,
  buildTransaction,
  findByClientId,
  postTransaction,
  requireTransaction,
  voidTransaction,
} from '../transactions';

type Transaction = ApiSchemas['Transaction'];
type FilterName = Exclude<keyof ApiQuery<'/transactions'>, 'cursor' | 'limit'>;

function matchesSearch(transaction: Transaction, search: string): boolean {
  const { sequenceNumber, memo, accountName, toAccountName } = transaction;
  const text = normalizeSearchText([memo, accountName, toAccountName].join('\n'));
  const searchedNumber = Number(normalizeSearchText(search).replace('#', ''));
  return searchedNumber === sequenceNumber || createSearchMatcher(search)(text);
}

const FILTERS: Record<FilterName, (transaction: Transaction, value: string) => boolean> = {
  search: matchesSearch,
  type: ({ type }, value) => type === value,
  currency: ({ currency, toCurrency }, value) => [currency, toCurrency].includes(value),
  staffId: ({ createdBy }, value) => createdBy === value,
  accountId: ({ accountId, toAccountId }, value) => [accountId, toAccountId].includes(value),
  clientId: ({ clientId }, value) => clientId === value,
  startDate: ({ postingDate }, value) => postingDate >= value,
  endDate: ({ postingDate }, value) => postingDate <= value,
};

function compareNewestFirst(left: Transaction, right: Transaction): number {
  if (left.postingDate === right.postingDate) return right.sequenceNumber - left.sequenceNumber;
  return left.postingDate < right.postingDate ? 1 : -1;
}

function isConfirmedByOwner(
  { staffMember }: Membership,
  body: Pick<ApiSchemas['NewTransaction'], 'confirmNegativeBalance'>
): boolean {
  return staffMember.role === 'owner' && body.confirmNegativeBalance === true;
}

export const transactionHandlers = [
  http.post('/transactions', async ({ request, response }) => {
    const membership = requireMember(request);
    const { office, staffMember } = membership;
    const body = await request.json();
    const existing = findByClientId(office, body.clientId);
    if (existing) return response(200).json(buildResult(office, existing));

    const transaction = buildTransaction(office, body, staffMember);
    postTransaction(office, transaction, isConfirmedByOwner(membership, body));
    return response(201).json(buildResult(office, transaction));
  }),

  http.get('/transactions', ({ request, query, response }) => {
    let transactions = [...requireMember(request).office.transactions];
    for (const [name, isMatch] of Object.entries(FILTERS)) {
      const value = query.get(name as FilterName);
      if (value) transactions = transactions.filter((transaction) => isMatch(transaction, value));
    }
    return response(200).json(paginateItems(transactions.sort(compareNewestFirst), query));
  }),

  http.get('/transactions/{id}', ({ request, params, response }) =>
    response(200).json(requireTransaction(requireMember(request).office, params.id))
  ),

  http.post('/transactions/{id}/void', async ({ request, params, response }) => {
    const membership = requireVoidPermission(request);
    const body = await request.json();
    const transaction = requireTransaction(membership.office, params.id);
    if (transaction.status === 'saved') {
      const isNegativeAllowed = isConfirmedByOwner(membership, body);
      voidTransaction(membership, transaction, { reason: body.reason, isNegativeAllowed });
    }
    return response(200).json(buildResult(membership.office, transaction));
  }),

  http.post('/transactions/{id}/correct', async ({ request, params, response }) => {
    const membership = requireVoidPermission(request);
    const { office, staffMember } = membership;
    const body = await request.json();
    const original = requireTransaction(office, params.id);
    const existing = findByClientId(office, body.replacement.clientId);
    if (existing) return response(200).json(buildResult(office, existing));

    const replacement = buildTransaction(office, body.replacement, staffMember);
    const isNegativeAllowed = isConfirmedByOwner(membership, body.replacement);
    voidTransaction(membership, original, { reason: body.reason, isNegativeAllowed, replacement });
    return response(201).json(buildResult(office, replacement));
  }),
];
