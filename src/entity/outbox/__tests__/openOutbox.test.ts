import { FakeStorage } from '~test/fakePhone/FakeStorage';
import { buildAccountDraft } from '~test/support/drafts';
import { openOutbox } from '../model/openOutbox';
import version1Records from './formatVersion1.json';

const TELLER = { id: 'teller', businessId: 'office', displayName: 'Tala', role: 'staff' };
const OWNER = { id: 'owner', businessId: 'office', displayName: 'Omar', role: 'owner' };
const FAILURE = { code: 'invalid_request', message: 'Refused' };

let storage;
let outbox;
beforeEach(async () => {
  storage = new FakeStorage();
  outbox = await openOutboxAs(TELLER);
});

const openOutboxAs = (author) =>
  openOutbox(storage.createAdapters(() => true).keyValueStorage, author);
const readStoredState = async (author = TELLER) => (await openOutboxAs(author)).store.getState();
const enqueueId = (id) => outbox.enqueueItem(buildAccountDraft({ id }));

test('reads every field of format version 1, in send order', async () => {
  for (const record of version1Records) {
    storage.values.set(`outbox/office/${record.item.id}`, JSON.stringify(record));
  }

  expect((await readStoredState()).items).toEqual(version1Records.map(({ item }) => item));
});

test('concurrent items are stored in call order', async () => {
  await Promise.all(['c', 'a', 'b'].map(enqueueId));

  expect((await readStoredState()).items).toMatchObject([{ id: 'c' }, { id: 'a' }, { id: 'b' }]);
});

test('enqueuing a pending id again changes nothing', async () => {
  await Promise.all(['a', 'b', 'a'].map(enqueueId));

  expect(outbox.store.getState().items).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

test('a failed write rejects and adds no item', async () => {
  storage.failWrites();

  await expect(enqueueId('a')).rejects.toMatchObject({ code: 'storage' });
  expect(outbox.store.getState().items).toEqual([]);
});

test('a failure and its dismissal are stored', async () => {
  await enqueueId('a');
  await outbox.markItemFailed('a', FAILURE);
  expect((await readStoredState()).items[0].failure).toEqual({ ...FAILURE, isSeen: false });

  await outbox.markFailureSeen('a');
  expect((await readStoredState()).items[0].failure).toEqual({ ...FAILURE, isSeen: true });
});

test('a retried item is pending again, at the end of the queue', async () => {
  await Promise.all(['a', 'b'].map(enqueueId));
  await outbox.markItemFailed('a', FAILURE);
  await enqueueId('a');

  expect((await readStoredState()).items).toMatchObject([{ id: 'b' }, { id: 'a', failure: null }]);
});

test('only a failed item can be discarded', async () => {
  await Promise.all(['failed', 'pending'].map(enqueueId));
  await outbox.markItemFailed('failed', FAILURE);
  await Promise.all(['failed', 'pending'].map(outbox.discardItem));

  expect((await readStoredState()).items).toMatchObject([{ id: 'pending' }]);
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"item":{"kind"'],
  ['a missing field', '{"formatVersion":1,"item":{"kind":"account"}}'],
  ['an unknown format version', JSON.stringify({ ...version1Records[0], formatVersion: 2 })],
])('a record with %s is kept and hides no other item', async (_, text) => {
  storage.values.set('outbox/office/a', text);
  outbox = await openOutboxAs(TELLER);
  await enqueueId('b');

  expect(await readStoredState()).toMatchObject({
    items: [{ id: 'b' }],
    unreadableRecords: [{ key: 'outbox/office/a', text }],
  });
});

describe("a colleague's item", () => {
  beforeEach(() => enqueueId('a'));

  test('is listed for the owner, apart from their own items', async () => {
    expect(await readStoredState(OWNER)).toMatchObject({
      items: [],
      colleagueItems: [{ id: 'a', authorName: 'Tala' }],
    });
  });

  test.each([
    ['other staff', { ...TELLER, id: 'other' }],
    ["another business's owner", { ...OWNER, businessId: 'other' }],
  ])('is hidden from %s', async (_, member) => {
    expect(await readStoredState(member)).toMatchObject({ items: [], colleagueItems: [] });
  });

  test('moves to the owner who records it', async () => {
    outbox = await openOutboxAs(OWNER);
    await outbox.enqueueItem(outbox.store.getState().colleagueItems[0]);

    expect(outbox.store.getState()).toMatchObject({
      items: [{ id: 'a', authorId: 'owner' }],
      colleagueItems: [],
    });
    expect((await readStoredState(TELLER)).items).toEqual([]);
  });

  test('can be discarded by the owner', async () => {
    await (await openOutboxAs(OWNER)).discardItem('a');

    expect(storage.values.size).toBe(0);
  });
});
