import type { TransactionFilters } from './transaction';

export const transactionKeys = {
  all: ['transactions'] as const,
  getListKey: (filters: TransactionFilters) => [...transactionKeys.all, 'list', filters] as const,
  getDetailKey: (id: string) => [...transactionKeys.all, 'detail', id] as const,
  getClientIdKey: (clientId: string) => [...transactionKeys.all, 'clientId', clientId] as const,
};
