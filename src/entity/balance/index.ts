export {
  type BalanceChange,
  calculateBalanceChanges,
  exceedsBalanceLimit,
  isOverdraft,
} from './lib/balanceChanges';
export {
  type DisplayedAccount,
  type DisplayedBalance,
  getBalanceMinor,
} from './lib/buildDisplayedAccount';
export {
  BalanceContext,
  useAccountSearch,
  useDisplayedAccount,
  useHasLoadedAccounts,
} from './model/balanceContext';
export {
  type BalanceStore,
  createBalanceStore,
  getDisplayedAccount,
} from './model/createBalanceStore';
export { useAccountIdByName } from './model/useAccountIdByName';
export { useBalanceChanges } from './model/useBalanceChanges';
export { useBalanceCurrencies } from './model/useBalanceCurrencies';
export { type GetAccountStatus, useGetAccountStatus } from './model/useGetAccountStatus';
export { AccountPickerSheet } from './ui/AccountPickerSheet';
