export { correctTransaction } from './api/correctTransaction';
export { findTransactionByClientId } from './api/getTransactions';
export { voidTransaction } from './api/voidTransaction';
export {
  type Breakdown,
  type BreakdownError,
  calculateBreakdown,
  MAX_RATE,
  parseScaledPercent,
  RATE_SCALE,
} from './lib/calculateBreakdown';
export { createTransactionMatcher } from './lib/createTransactionMatcher';
export { formatRate, getRateCurrencies } from './lib/formatRate';
export {
  type BalanceEffect,
  type EffectSource,
  getBalanceEffects,
  getReversalEffects,
} from './lib/getBalanceEffects';
export {
  convertApprovalRequest,
  convertOutboxItem,
  type DisplayedTransaction,
  isCountedInBalance,
} from './model/displayedTransaction';
export { cacheSavedTransaction, getRecentTransactionPages } from './model/recentTransactions';
export {
  COMMISSION_TYPES,
  type Transaction,
  TRANSACTION_TYPES,
  type TransactionFilters,
  type TransactionPage,
} from './model/transaction';
export { getCachedTransactions, replaceCachedTransaction } from './model/transactionCache';
export { transactionKeys } from './model/transactionKeys';
export { useTransaction } from './model/useTransaction';
export { type TransactionPagesQuery, useTransactionPages } from './model/useTransactionPages';
export { BreakdownCard } from './ui/BreakdownCard';
export { EffectAmount } from './ui/EffectAmount';
export { StatusBadge } from './ui/StatusBadge';
export { TransactionRow } from './ui/TransactionRow';
