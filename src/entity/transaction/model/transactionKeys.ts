import type { TransactionFilters } from './transaction';

export const transactionKeys = {
  all: ['transactions'] as const,
  lists: ['transactions', 'list'] as const,
  details: ['transactions', 'detail'] as const,
  recent: ['transactions', 'recent'] as const,
  getListKey: (filters: TransactionFilters) => [...transactionKeys.lists, filters] as const,
  getDetailKey: (id: string) => [...transactionKeys.details, { id }] as const,
  getClientIdKey: (clientId: string) => [...transactionKeys.details, { clientId }] as const,
};
