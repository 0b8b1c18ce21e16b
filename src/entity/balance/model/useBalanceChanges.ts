import {
  type BalanceChange,
  calculateBalanceChanges,
  type ProposedWrite,
} from '../lib/balanceChanges';
import { useDisplayedAccount } from './balanceContext';

/** Returns each displayed balance that `write` affects, as it is now and as it would be. */
export function useBalanceChanges(write: ProposedWrite): BalanceChange[] {
  const accounts = [
    useDisplayedAccount(write.recorded?.accountId),
    useDisplayedAccount(write.recorded?.toAccountId),
    useDisplayedAccount(write.voided?.accountId),
    useDisplayedAccount(write.voided?.toAccountId),
  ];
  return calculateBalanceChanges(write, accounts);
}
