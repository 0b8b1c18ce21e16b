import { type AccountReplica, getAccountChanges } from '~/entity/account';
import type { Outbox, OutboxItem } from '~/entity/outbox';
import { findTransactionByClientId, type Transaction } from '~/entity/transaction';
import { type ApiClient, ApiError } from '~/shared/api';
import { isServerHealthy } from '../api/isServerHealthy';
import { type Acknowledgement, sendOutboxItem } from '../api/sendOutboxItem';
import { classifySendError, isFaultCode, MAX_FAULT_COUNT } from '../lib/classifySendError';

export interface SyncCycleOptions {
  api: ApiClient;
  outbox: Outbox;
  replica: AccountReplica;
  onItemStored(item: OutboxItem, transaction: Transaction | undefined): void;
}

/**
 * Returns a function that sends every pending item in order, then fetches the changed accounts.
 *
 * A displayed balance is the server balance plus the pending items, so the two must never overlap.
 * The cycle therefore rejects at the first unanswered item and stores no balance after it: that
 * item may already be part of the server's balances.
 */
export function createSyncCycle(options: SyncCycleOptions): () => Promise<void> {
  const { api, outbox, replica, onItemStored } = options;
  let faultCount = 0;

  function findPendingItem(): OutboxItem | undefined {
    return outbox.store.getState().items.find((item) => !item.failure);
  }

  /** A fault can hide a success, and a saved transaction must not be shown as failed. */
  function findSavedTransaction(item: OutboxItem): Promise<Transaction | null> {
    return findTransactionByClientId(api, item.id).catch((error: unknown) => {
      if (error instanceof ApiError && classifySendError(error) !== 'transient') return null;
      throw error;
    });
  }

  async function findAcknowledgement(item: OutboxItem): Promise<Acknowledgement | null> {
    const transaction = await findSavedTransaction(item);
    if (!transaction) return null;
    return { transaction, ...(await getAccountChanges(api, replica.store.getState().cursor)) };
  }

  /** Resolves to the item's final outcome, or rejects if the item has to stay pending. */
  async function deliverItem(item: OutboxItem): Promise<Acknowledgement | ApiError> {
    try {
      return await sendOutboxItem(api, item);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const errorKind = classifySendError(error);
      if (errorKind === 'refusal') return error;

      const isItemSuspected = errorKind === 'fault' && (await isServerHealthy(api));
      faultCount = isItemSuspected ? faultCount + 1 : 0;
      if (faultCount < MAX_FAULT_COUNT) throw error;
      return (await findAcknowledgement(item)) ?? error;
    }
  }

  async function pushItem(item: OutboxItem): Promise<void> {
    const outcome = await deliverItem(item);
    faultCount = 0;
    if (outcome instanceof ApiError) return outbox.markItemFailed(item.id, outcome);

    const { transaction, ...update } = outcome;
    // An approval request changes no balance, and its id may return as a transaction.
    if (item.kind !== 'approval_request') {
      // One write stores the new balances and stops counting the item, whatever happens next.
      await replica.commitUpdate({ ...update, acknowledgedItemId: item.id });
    }
    onItemStored(item, transaction);
    await outbox.completeItem(item.id);
  }

  async function pullAccounts(): Promise<void> {
    const { cursor } = replica.store.getState();
    const changes = await getAccountChanges(api, cursor);
    if (changes.cursor !== cursor) await replica.commitUpdate(changes);
  }

  /** Repeats the lookup for items that failed on faults, since it may have met a fault too. */
  async function removeSavedFailures(): Promise<void> {
    for (const item of outbox.store.getState().items) {
      if (!item.failure || !isFaultCode(item.failure.code)) continue;
      if (await findSavedTransaction(item)) await outbox.discardItem(item.id);
    }
  }

  return async () => {
    for (let item = findPendingItem(); item; item = findPendingItem()) {
      const isAcknowledged = item.id === replica.store.getState().acknowledgedItemId;
      await (isAcknowledged ? outbox.completeItem(item.id) : pushItem(item));
    }
    await pullAccounts();
    await removeSavedFailures();
  };
}
