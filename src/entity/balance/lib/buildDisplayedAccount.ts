import type { Account } from '~/entity/account';
import type { OutboxItem } from '~/entity/outbox';
import { type BalanceEffect, getBalanceEffects } from '~/entity/transaction';

export interface DisplayedBalance {
  currency: string;
  amountMinor: bigint;
  /** True if the amount includes a pending item. */
  isUnsynced: boolean;
}

export interface DisplayedAccount extends Pick<
  Account,
  'id' | 'name' | 'phone' | 'idNumber' | 'note' | 'archived' | 'hasTransactions'
> {
  /** True while the account exists only in this phone's outbox. */
  isPending: boolean;
  /** Sorted by currency code. Includes balances that have returned to zero. */
  balances: DisplayedBalance[];
}

function addEffects(balances: Account['balances'], effects: BalanceEffect[]): DisplayedBalance[] {
  const balancesByCurrency = new Map<string, DisplayedBalance>();
  for (const { currency, amountMinor } of balances) {
    balancesByCurrency.set(currency, {
      currency,
      amountMinor: BigInt(amountMinor),
      isUnsynced: false,
    });
  }
  for (const effect of effects) {
    const { currency } = effect;
    const amountMinor = (balancesByCurrency.get(currency)?.amountMinor ?? 0n) + effect.amountMinor;
    balancesByCurrency.set(currency, { currency, amountMinor, isUnsynced: true });
  }
  return [...balancesByCurrency.values()].sort((left, right) =>
    left.currency < right.currency ? -1 : 1
  );
}

/** Combines the server's account, if it has one, with the pending items that name the account. */
export function buildDisplayedAccount(
  serverAccount: Account | undefined,
  pendingItems: OutboxItem[] = []
): DisplayedAccount | null {
  const fields = serverAccount ?? pendingItems.find((item) => item.kind === 'account')?.request;
  if (!fields) return null;

  const effects = pendingItems
    .flatMap((item) =>
      item.kind === 'transaction' ? getBalanceEffects({ ...item.request, ...item.breakdown }) : []
    )
    .filter((effect) => effect.accountId === fields.id);
  return {
    id: fields.id,
    name: fields.name,
    phone: fields.phone ?? null,
    idNumber: fields.idNumber ?? null,
    note: fields.note ?? null,
    archived: serverAccount?.archived ?? false,
    hasTransactions: serverAccount?.hasTransactions || effects.length > 0,
    isPending: !serverAccount,
    balances: addEffects(serverAccount?.balances ?? [], effects),
  };
}

export function getBalanceMinor(account: DisplayedAccount, currency: string): bigint {
  return account.balances.find((balance) => balance.currency === currency)?.amountMinor ?? 0n;
}
