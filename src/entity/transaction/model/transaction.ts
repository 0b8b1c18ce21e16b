import type { ApiQuery, ApiResponse, ApiSchemas } from '~/shared/api';

export type Transaction = ApiSchemas['Transaction'];
export type TransactionResult = ApiSchemas['TransactionResult'];
export type TransactionPage = ApiResponse<'/transactions'>;
export type TransactionFilters = Omit<ApiQuery<'/transactions'>, 'cursor' | 'limit' | 'clientId'>;
