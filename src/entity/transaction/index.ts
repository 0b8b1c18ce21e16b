export { findTransactionByClientId } from './api/getTransactions';
export {
  type Breakdown,
  type BreakdownError,
  type BreakdownInput,
  calculateBreakdown,
  RATE_SCALE,
} from './lib/calculateBreakdown';
export { type BalanceEffect, getBalanceEffects } from './lib/getBalanceEffects';
export { cacheSavedTransaction } from './model/cacheSavedTransaction';
export type { Transaction, TransactionFilters } from './model/transaction';
export { transactionKeys } from './model/transactionKeys';
