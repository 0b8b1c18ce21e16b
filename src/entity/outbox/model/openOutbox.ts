import { createStore, type StoreApi } from 'zustand';
import type { ApiSchemas } from '~/shared/api';
import type { KeyValueStorage } from '~/shared/device';
import { createMutex } from '~/shared/lib';
import { getDraftId, type OutboxDraft, type OutboxFailure, type OutboxItem } from './outboxItem';
import { createOutboxStorage, type UnreadableRecord } from './outboxStorage';

export interface OutboxState {
  /** The signed-in member's pending and failed items, in send order. */
  items: OutboxItem[];
  /** Items that other members left on this phone. They are never sent. Empty unless the owner. */
  colleagueItems: OutboxItem[];
  /** Records that this release cannot parse. They stay in storage. */
  unreadableRecords: UnreadableRecord[];
}

/** Each operation persists its change before the store shows it. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /**
   * Appends a pending item. It replaces a failed item or a colleague's item with the same id, and
   * does nothing if that id is already pending.
   */
  enqueueItem(draft: OutboxDraft): Promise<void>;
  markItemFailed(id: string, failure: Omit<OutboxFailure, 'isSeen'>): Promise<void>;
  markFailureSeen(id: string): Promise<void>;
  /** Removes an item that the server has stored. */
  completeItem(id: string): Promise<void>;
  /** Removes a failed item or a colleague's item. A pending item may already be saved, so it stays. */
  discardItem(id: string): Promise<void>;
}

type Author = Pick<ApiSchemas['StaffMember'], 'id' | 'businessId' | 'displayName' | 'role'>;

export async function openOutbox(
  keyValueStorage: KeyValueStorage,
  author: Author
): Promise<Outbox> {
  const storage = createOutboxStorage(keyValueStorage, author.businessId);
  const records = await storage.readRecords();
  const store = createStore<OutboxState>(() => ({
    items: records.items.filter((item) => item.authorId === author.id),
    colleagueItems: records.items.filter(
      (item) => item.authorId !== author.id && author.role === 'owner'
    ),
    unreadableRecords: records.unreadableRecords,
  }));
  const runExclusive = createMutex();

  function findItem(id: string): OutboxItem | undefined {
    return store.getState().items.find((item) => item.id === id);
  }

  function getStateWithout(id: string): Pick<OutboxState, 'items' | 'colleagueItems'> {
    const { items, colleagueItems } = store.getState();
    return {
      items: items.filter((item) => item.id !== id),
      colleagueItems: colleagueItems.filter((item) => item.id !== id),
    };
  }

  async function appendItem(draft: OutboxDraft): Promise<void> {
    const id = getDraftId(draft);
    if (findItem(id)?.failure === null) return;

    const item: OutboxItem = {
      ...draft,
      id,
      queueIndex: (store.getState().items.at(-1)?.queueIndex ?? 0) + 1,
      createdAt: new Date().toISOString(),
      authorId: author.id,
      authorName: author.displayName,
      failure: null,
    };
    await storage.writeItem(item);
    const { items, colleagueItems } = getStateWithout(id);
    store.setState({ items: [...items, item], colleagueItems });
  }

  async function setFailure(item: OutboxItem, failure: OutboxFailure): Promise<void> {
    const failedItem = { ...item, failure };
    await storage.writeItem(failedItem);
    store.setState(({ items }) => ({
      items: items.map((other) => (other === item ? failedItem : other)),
    }));
  }

  async function removeItem(item: OutboxItem | undefined): Promise<void> {
    if (!item) return;
    await storage.removeItem(item);
    store.setState(getStateWithout(item.id));
  }

  function findDiscardableItem(id: string): OutboxItem | undefined {
    const item = findItem(id);
    return item?.failure ? item : store.getState().colleagueItems.find((other) => other.id === id);
  }

  return {
    store,
    enqueueItem: (draft) => runExclusive(() => appendItem(draft)),
    markItemFailed: (id, { code, message }) =>
      runExclusive(async () => {
        const item = findItem(id);
        if (item) await setFailure(item, { code, message, isSeen: false });
      }),
    markFailureSeen: (id) =>
      runExclusive(async () => {
        const item = findItem(id);
        if (item?.failure) await setFailure(item, { ...item.failure, isSeen: true });
      }),
    completeItem: (id) => runExclusive(() => removeItem(findItem(id))),
    discardItem: (id) => runExclusive(() => removeItem(findDiscardableItem(id))),
  };
}
