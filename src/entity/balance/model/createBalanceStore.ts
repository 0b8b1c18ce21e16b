import { createStore, type StoreApi } from 'zustand';
import type { AccountReplica, AccountReplicaState } from '~/entity/account';
import type { AccountItem, Outbox, OutboxItem } from '~/entity/outbox';
import { buildDisplayedAccount, type DisplayedAccount } from '../lib/buildDisplayedAccount';

/** Server balances and pending items in one state, so that no reader sees one without the other. */
export interface BalanceState extends AccountReplicaState {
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

function combineStates(replica: AccountReplicaState, items: OutboxItem[]): BalanceState {
  const pendingItemsByAccountId = new Map<string, OutboxItem[]>();
  const pendingAccountItems: AccountItem[] = [];
  for (const item of items) {
    if (item.failure || item.id === replica.acknowledgedItemId) continue;
    if (item.kind === 'account' && !replica.accountsById.has(item.id))
      pendingAccountItems.push(item);
    for (const accountId of getAccountIds(item)) {
      const accountItems = pendingItemsByAccountId.get(accountId) ?? [];
      accountItems.push(item);
      pendingItemsByAccountId.set(accountId, accountItems);
    }
  }
  return { ...replica, pendingItemsByAccountId, pendingAccountItems };
}

export function createBalanceStore(replica: AccountReplica, outbox: Outbox): BalanceStore {
  const buildState = (): BalanceState =>
    combineStates(replica.store.getState(), outbox.store.getState().items);
  const store = createStore(buildState);
  const updateState = (): void => store.setState(buildState());
  replica.store.subscribe(updateState);
  outbox.store.subscribe(updateState);
  return store;
}

export function getDisplayedAccount(store: BalanceStore, id: string): DisplayedAccount | null {
  const { accountsById, pendingItemsByAccountId } = store.getState();
  return buildDisplayedAccount(accountsById.get(id), pendingItemsByAccountId.get(id));
}
