import { createStore, type StoreApi } from 'zustand';
import type { AccountReplica, AccountReplicaState } from '~/entity/account';
import type { AccountItem, Outbox, OutboxItem } from '~/entity/outbox';
import { buildDisplayedAccount, type DisplayedAccount } from '../lib/buildDisplayedAccount';

/** Server balances and pending items in one state, so that no reader sees one without the other. */
interface BalanceState extends AccountReplicaState {
  pendingItemsByAccountId: ReadonlyMap<string, OutboxItem[]>;
  /** New accounts that the server has not returned yet. */
  pendingAccountItems: AccountItem[];
}

export type BalanceStore = StoreApi<BalanceState>;

function getAccountIds(item: OutboxItem): string[] {
  if (item.kind === 'account') return [item.id];
  const { accountId, toAccountId } = item.request;
  return toAccountId ? [accountId, toAccountId] : [accountId];
}

/** Keeps an unchanged list's identity, so that a selector compares it in constant time. */
function reuseIfEqual<Item>(items: Item[], previousItems: Item[] | undefined): Item[] {
  if (previousItems?.length !== items.length) return items;
  return items.every((item, index) => item === previousItems[index]) ? previousItems : items;
}

function combineStates(
  replica: AccountReplicaState,
  items: OutboxItem[],
  previous?: BalanceState
): BalanceState {
  const pendingItemsByAccountId = new Map<string, OutboxItem[]>();
  const pendingAccountItems: AccountItem[] = [];
  for (const item of items) {
    if (item.failure || item.id === replica.acknowledgedItemId) continue;
    if (item.kind === 'account' && !replica.accountsById.has(item.id)) {
      pendingAccountItems.push(item);
    }
    for (const accountId of getAccountIds(item)) {
      const accountItems = pendingItemsByAccountId.get(accountId) ?? [];
      accountItems.push(item);
      pendingItemsByAccountId.set(accountId, accountItems);
    }
  }
  pendingItemsByAccountId.forEach((accountItems, accountId) => {
    const previousItems = previous?.pendingItemsByAccountId.get(accountId);
    pendingItemsByAccountId.set(accountId, reuseIfEqual(accountItems, previousItems));
  });
  return {
    ...replica,
    pendingItemsByAccountId,
    pendingAccountItems: reuseIfEqual(pendingAccountItems, previous?.pendingAccountItems),
  };
}

export function createBalanceStore(replica: AccountReplica, outbox: Outbox): BalanceStore {
  const buildState = (previous?: BalanceState): BalanceState =>
    combineStates(replica.store.getState(), outbox.store.getState().items, previous);
  const store = createStore(() => buildState());
  const updateState = (): void => store.setState(buildState);
  replica.store.subscribe(updateState);
  outbox.store.subscribe(updateState);
  return store;
}

export function getDisplayedAccount(store: BalanceStore, id: string): DisplayedAccount | null {
  const { accountsById, pendingItemsByAccountId } = store.getState();
  return buildDisplayedAccount(accountsById.get(id), pendingItemsByAccountId.get(id));
}
