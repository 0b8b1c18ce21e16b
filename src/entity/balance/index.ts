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
