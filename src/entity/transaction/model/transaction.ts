import type { ApiQuery, ApiResponse, ApiSchemas } from '~/shared/api';

export const TRANSACTION_TYPES = ['deposit', 'withdrawal', 'exchange', 'transfer'] as const;
export const COMMISSION_TYPES = ['none', 'fixed', 'percent'] as const;

export type Transaction = ApiSchemas['Transaction'];
export type TransactionResult = ApiSchemas['TransactionResult'];
export type TransactionPage = ApiResponse<'/transactions'>;
export type TransactionFilters = Omit<ApiQuery<'/transactions'>, 'cursor' | 'limit' | 'clientId'>;
