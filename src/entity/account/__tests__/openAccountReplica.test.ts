import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { FakeStorage } from '~test/fakePhone/FakeStorage';
import { assertAsyncProperty } from '~test/support/assertProperty';
import { openAccountReplica } from '../model/openAccountReplica';

const SNAPSHOT_PATH = 'cache/teller/accounts.json';
const EMPTY_CONTENT = { names: [], cursor: null, acknowledgedItemId: null };

let storage;
let files;
let replica;
async function createEmptyReplica() {
  storage = new FakeStorage();
  files = storage.createAdapters(() => true).files;
  replica = await openReplica();
}
beforeEach(createEmptyReplica);

const openReplica = () => openAccountReplica({ files, createUuid: randomUUID }, 'teller');
const buildAccount = (id, name = id, deleted = false) => ({ id, name, deleted, archived: false });
const buildAccounts = (count) => Array.from({ length: count }, (_, id) => buildAccount(`z${id}`));

function getContent({ store }) {
  const { searchIndex, accountsById, cursor, acknowledgedItemId } = store.getState();
  const names = searchIndex.map(({ id }) => accountsById.get(id).name);
  return { names, cursor, acknowledgedItemId };
}

test('the accounts, the cursor and the acknowledgement survive reopening', async () => {
  await replica.commitUpdate({ accounts: [buildAccount('b')], cursor: '1' });
  await replica.commitUpdate({ accounts: [buildAccount('a')], acknowledgedItemId: 'item' });

  const expected = { names: ['a', 'b'], cursor: '1', acknowledgedItemId: 'item' };
  expect(getContent(await openReplica())).toEqual(expected);
});

test('a small change does not rewrite the snapshot', async () => {
  await replica.commitUpdate({ accounts: buildAccounts(3), cursor: '1' });
  const snapshotText = storage.files.get(SNAPSHOT_PATH);
  await replica.commitUpdate({ accounts: [buildAccount('a')], cursor: '2' });

  expect(storage.files.get(SNAPSHOT_PATH)).toBe(snapshotText);
});

test('a delta file from before the current snapshot is ignored', async () => {
  await replica.commitUpdate({ accounts: [], cursor: '0' });
  await replica.commitUpdate({ accounts: [buildAccount('a', 'old')], cursor: '1' });
  const accounts = [buildAccount('a', 'new'), ...buildAccounts(500)];
  await replica.commitUpdate({ accounts, cursor: '2' });

  const { names, cursor } = getContent(await openReplica());
  expect([names[0], cursor]).toEqual(['new', '2']);
});

test('a failed write reaches neither the store nor a later file', async () => {
  await replica.commitUpdate({ accounts: [], cursor: '0' });
  storage.failWrites({ count: 1 });
  const failedUpdate = { accounts: [buildAccount('a')], acknowledgedItemId: 'item' };
  await expect(replica.commitUpdate(failedUpdate)).rejects.toThrow();
  await replica.commitUpdate({ accounts: [buildAccount('b')] });

  const expected = { names: ['b'], cursor: '0', acknowledgedItemId: null };
  expect([getContent(replica), getContent(await openReplica())]).toEqual([expected, expected]);
});

test.each([
  ['is truncated', () => storage.files.set(SNAPSHOT_PATH, '{"formatVersion":1,')],
  ['has another format version', () => storage.files.set(SNAPSHOT_PATH, '{"formatVersion":0}')],
  ['cannot be read', () => (files.readText = () => Promise.reject(new Error('I/O error')))],
])('the replica opens empty if its snapshot %s', async (_, damageSnapshot) => {
  await replica.commitUpdate({ accounts: [buildAccount('a')], cursor: '1' });
  await replica.commitUpdate({ accounts: [buildAccount('b')], cursor: '2' });
  damageSnapshot();

  expect(getContent(await openReplica())).toEqual(EMPTY_CONTENT);
});

test('after any updates, the index lists the existing accounts by name', async () => {
  const account = fc
    .tuple(fc.constantFrom(...'12345'), fc.stringMatching(/^[a-c]{1,2}$/), fc.boolean())
    .map((fields) => buildAccount(...fields));

  await assertAsyncProperty(
    fc.asyncProperty(fc.array(fc.array(account)), async (updates) => {
      await createEmptyReplica();
      for (const accounts of updates) await replica.commitUpdate({ accounts });

      const latestById = new Map(updates.flat().map((latest) => [latest.id, latest]));
      const names = [...latestById.values()].flatMap(({ name, deleted }) => (deleted ? [] : name));
      expect(getContent(replica).names).toEqual(names.sort());
      expect(getContent(await openReplica())).toEqual(getContent(replica));
    })
  );
});
