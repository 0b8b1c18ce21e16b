import { requireMember, requireOwner } from '../access';
import { readChangeFeed, requireAccount, saveAccount } from '../accounts';
import { getCurrentTime } from '../database';
import { refuseRequest } from '../errors';
import { publishEvents } from '../events';
import { http } from '../http';
import { getLimit } from '../paginate';

function parseName(name: string): string {
  return name.trim() || refuseRequest('invalid_request', 'name');
}

export const accountHandlers = [
  http.get('/accounts', ({ request, query, response }) => {
    const { office } = requireMember(request);
    return response(200).json(readChangeFeed(office, query.get('cursor'), getLimit(query)));
  }),

  http.post('/accounts', async ({ request, response }) => {
    const { office } = requireMember(request);
    const { id, name, phone, idNumber, note } = await request.json();
    const existing = office.accounts.get(id);
    if (existing) return response(200).json(existing);

    const account = saveAccount(office, {
      id,
      businessId: office.business.id,
      name: parseName(name),
      phone: phone || null,
      idNumber: idNumber || null,
      note: note || null,
      archived: false,
      deleted: false,
      hasTransactions: false,
      balances: [],
      createdAt: getCurrentTime(),
    });
    publishEvents(office, 'accounts');
    return response(201).json(account);
  }),

  http.get('/accounts/{id}', ({ request, params, response }) =>
    response(200).json(requireAccount(requireMember(request).office, params.id))
  ),

  http.patch('/accounts/{id}', async ({ request, params, response }) => {
    const { name, archived, ...optionalFields } = await request.json();
    const { office } = archived === undefined ? requireMember(request) : requireOwner(request);
    const previous = requireAccount(office, params.id);
    const account = saveAccount(office, {
      ...previous,
      ...optionalFields,
      name: parseName(name ?? previous.name),
      archived: archived ?? previous.archived,
    });
    for (const transaction of office.transactions) {
      if (transaction.accountId === account.id) transaction.accountName = account.name;
      if (transaction.toAccountId === account.id) transaction.toAccountName = account.name;
    }
    publishEvents(office, 'accounts');
    return response(200).json(account);
  }),

  http.delete('/accounts/{id}', ({ request, params, response }) => {
    const { office } = requireOwner(request);
    const previous = requireAccount(office, params.id);
    const change = previous.hasTransactions ? { archived: true } : { deleted: true };
    const account = saveAccount(office, { ...previous, ...change });
    publishEvents(office, 'accounts');
    return response(200).json(account);
  }),
];
