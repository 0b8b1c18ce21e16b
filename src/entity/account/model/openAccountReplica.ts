import { createStore, type StoreApi } from 'zustand';
import type { DeviceAdapters } from '~/shared/device';
import { getCachePath } from '~/shared/session';
import { mergeAccounts } from '../lib/mergeAccounts';
import { buildSearchText } from '../lib/searchIndex';
import type { Account, AccountTable, StoredAccount } from './account';
import { readReplicaFile, writeReplicaFile } from './replicaFile';

const MAX_DELTA_ACCOUNT_COUNT = 300;

export interface AccountReplicaState extends AccountTable {
  /** Position in the server's change feed. Null until every account has been fetched once. */
  cursor: string | null;
  /** The last outbox item whose effects these balances include. It never counts as pending. */
  acknowledgedItemId: string | null;
}

export interface ReplicaUpdate {
  accounts: Account[];
  cursor?: string | null;
  acknowledgedItemId?: string;
}

export interface AccountReplica {
  store: StoreApi<AccountReplicaState>;
  /** Persists `update` in one atomic write, then publishes it. Only the sync worker calls this. */
  commitUpdate(update: ReplicaUpdate): Promise<void>;
}

function indexById(accounts: StoredAccount[]): Map<string, StoredAccount> {
  return new Map(accounts.map((account) => [account.id, account]));
}

/**
 * Opens the phone's copy of every account. It is stored as a snapshot file plus a delta file of
 * the accounts changed since, so that most commits write only the small delta file.
 */
export async function openAccountReplica(
  { files, createUuid }: Pick<DeviceAdapters, 'files' | 'createUuid'>,
  staffId: string
): Promise<AccountReplica> {
  const snapshotPath = getCachePath(staffId, 'accounts.json');
  const deltaPath = getCachePath(staffId, 'accounts-delta.json');
  const [snapshot, storedDelta] = await Promise.all([
    readReplicaFile(files, snapshotPath),
    readReplicaFile(files, deltaPath),
  ]);
  const delta = storedDelta?.snapshotId === snapshot?.snapshotId ? storedDelta : null;

  let snapshotId = snapshot?.snapshotId;
  let deltaAccounts = delta?.accounts ?? [];

  const sortedAccounts = snapshot?.accounts ?? [];
  const snapshotTable = { accountsById: indexById(sortedAccounts), searchIndex: sortedAccounts };
  const store = createStore<AccountReplicaState>(() => ({
    ...mergeAccounts(snapshotTable, deltaAccounts),
    cursor: (delta ?? snapshot)?.cursor ?? null,
    acknowledgedItemId: (delta ?? snapshot)?.acknowledgedItemId ?? null,
  }));

  async function persistState(state: AccountReplicaState, changed: StoredAccount[]): Promise<void> {
    const position = { cursor: state.cursor, acknowledgedItemId: state.acknowledgedItemId };
    const accounts = [...indexById([...deltaAccounts, ...changed]).values()];
    if (snapshotId && accounts.length <= MAX_DELTA_ACCOUNT_COUNT) {
      await writeReplicaFile(files, deltaPath, { ...position, snapshotId, accounts });
      deltaAccounts = accounts;
      return;
    }

    const nextSnapshot = {
      ...position,
      snapshotId: createUuid(),
      accounts: state.searchIndex.flatMap(({ id }) => state.accountsById.get(id) ?? []),
    };
    await writeReplicaFile(files, snapshotPath, nextSnapshot);
    snapshotId = nextSnapshot.snapshotId;
    deltaAccounts = [];
  }

  async function commitUpdate({ accounts, ...position }: ReplicaUpdate): Promise<void> {
    const state = store.getState();
    const changed = accounts.map((account) => ({
      ...account,
      searchText: buildSearchText(account),
    }));
    const nextState = { ...state, ...position, ...mergeAccounts(state, changed) };
    await persistState(nextState, changed);
    store.setState(nextState);
  }

  return { store, commitUpdate };
}
