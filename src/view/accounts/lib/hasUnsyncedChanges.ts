import type { DisplayedAccount } from '~/entity/balance';

export function hasUnsyncedChanges({ isPending, balances }: DisplayedAccount): boolean {
  return isPending || balances.some((balance) => balance.isUnsynced);
}
