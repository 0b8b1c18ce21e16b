import { z } from 'zod';
import { ApiError } from '~/shared/api';
import type { KeyValueStorage } from '~/shared/device';
import { parseJson } from '~/shared/lib';
import type { OutboxItem } from './outboxItem';

// Every later release must read this format. To change it, add a version and migrate on read.
const FORMAT_VERSION = 1;

const metadataSchema = z.object({
  id: z.string(),
  queueIndex: z.int(),
  createdAt: z.iso.datetime(),
  authorId: z.string(),
  authorName: z.string(),
  failure: z.object({ code: z.string(), message: z.string(), isSeen: z.boolean() }).nullable(),
});

// A request's optional fields pass through unchecked. The server validates them.
const itemSchema: z.ZodType<OutboxItem> = z.discriminatedUnion('kind', [
  metadataSchema.extend({
    kind: z.literal('account'),
    request: z.looseObject({ id: z.string(), name: z.string() }),
  }),
  metadataSchema.extend({
    kind: z.enum(['transaction', 'approval_request']),
    request: z.looseObject({
      clientId: z.string(),
      type: z.enum(['deposit', 'withdrawal', 'exchange', 'transfer']),
      accountId: z.string(),
      currency: z.string(),
      amountMinor: z.int(),
      commissionType: z.enum(['none', 'fixed', 'percent']),
      commissionValue: z.string(),
    }),
    breakdown: z.object({
      commissionMinor: z.int(),
      netMinor: z.int(),
      toAmountMinor: z.int().nullable(),
    }),
    accountName: z.string(),
    toAccountName: z.string().nullable(),
  }),
]);

const recordSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), item: itemSchema });

export interface UnreadableRecord {
  key: string;
  text: string;
}

export interface OutboxStorage {
  /** Reads the items of every member of the business, in send order. */
  readRecords(): Promise<{ items: OutboxItem[]; unreadableRecords: UnreadableRecord[] }>;
  writeItem(item: OutboxItem): Promise<void>;
  removeItem(item: OutboxItem): Promise<void>;
}

/** Stores one record per item. A failed write rejects with the error code "storage". */
export function createOutboxStorage(storage: KeyValueStorage, businessId: string): OutboxStorage {
  const keyPrefix = `outbox/${businessId}/`;

  function throwStorageError(cause: unknown): never {
    throw new ApiError('storage', `Outbox write failed: ${String(cause)}`);
  }

  return {
    async readRecords() {
      const items: OutboxItem[] = [];
      const unreadableRecords: UnreadableRecord[] = [];
      for (const [key, text] of await storage.getEntries(keyPrefix)) {
        const record = parseJson(text, recordSchema);
        if (record) items.push(record.item);
        else unreadableRecords.push({ key, text });
      }
      items.sort((left, right) => left.queueIndex - right.queueIndex);
      return { items, unreadableRecords };
    },
    writeItem: (item) =>
      storage
        .setItem(keyPrefix + item.id, JSON.stringify({ formatVersion: FORMAT_VERSION, item }))
        .catch(throwStorageError),
    removeItem: (item) => storage.removeItem(keyPrefix + item.id).catch(throwStorageError),
  };
}
