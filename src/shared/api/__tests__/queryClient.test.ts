import { FakeStorage } from '~test/fakePhone/FakeStorage';
import { createQueryClient, OFFLINE_QUERY_OPTIONS, persistOfflineQueries } from '../queryClient';

const PATH = 'queries.json';
const WRITE_DELAY_MS = 3_000;

let storage;
let queryClient;
let stopPersisting;
beforeEach(async () => {
  jest.useFakeTimers();
  storage = new FakeStorage();
  await openCache();
});

async function openCache() {
  const { files } = storage.createAdapters(() => true);
  queryClient = createQueryClient();
  stopPersisting = await persistOfflineQueries(queryClient, files, PATH);
}

async function reopenCache() {
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  stopPersisting();
  await openCache();
}

const fetchOfflineQuery = (key, queryFn) =>
  queryClient.prefetchQuery({ ...OFFLINE_QUERY_OPTIONS, queryKey: [key], queryFn, staleTime: 0 });

const fetchOfflineList = (key) =>
  queryClient.prefetchInfiniteQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: [key],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_, pages) => pages.length + 1,
    pages: 2,
  });

test('only queries with the offline options are restored', async () => {
  queryClient.setQueryData(['report'], 'not stored');
  await fetchOfflineQuery('rates', () => 'stored');
  await reopenCache();

  expect(queryClient.getQueriesData({})).toEqual([[['rates'], 'stored']]);
});

test('a restored query that no screen reads stays stored for later launches', async () => {
  await fetchOfflineQuery('rates', () => 'stored');
  await reopenCache();
  await jest.advanceTimersByTimeAsync(7 * 24 * 3_600_000);
  await fetchOfflineQuery('staff', () => 'other');
  await reopenCache();

  expect(queryClient.getQueryData(['rates'])).toBe('stored');
});

test('a failed refetch leaves the data stored, without the error', async () => {
  await fetchOfflineQuery('rates', () => 'stored');
  await fetchOfflineQuery('rates', () => Promise.reject(new Error('offline')));
  await reopenCache();

  const expected = { data: 'stored', status: 'success', error: null };
  expect(queryClient.getQueryState(['rates'])).toMatchObject(expected);
});

test('only the first page of a list is stored', async () => {
  await fetchOfflineList('history');
  await reopenCache();

  expect(queryClient.getQueryData(['history'])).toEqual({ pages: ['page 1'], pageParams: [1] });
});

test('only the 20 most recently fetched lists are stored', async () => {
  for (let index = 0; index <= 20; index++) {
    await fetchOfflineList(index);
    jest.advanceTimersByTime(1);
  }
  await reopenCache();

  expect(queryClient.getQueriesData({})).toHaveLength(20);
  expect(queryClient.getQueryData([0])).toBeUndefined();
});

test('a change to a query that is not stored causes no write', async () => {
  queryClient.setQueryData(['report'], 'not stored');
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(storage.files.has(PATH)).toBe(false);
});

test('changes are still stored after the clock was set back', async () => {
  await fetchOfflineQuery('rates', () => 'first');
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  jest.setSystemTime(Date.now() - 3_600_000);
  await queryClient.invalidateQueries();
  await fetchOfflineQuery('rates', () => 'second');
  await reopenCache();

  expect(queryClient.getQueryData(['rates'])).toBe('second');
});

test('an unreadable file is replaced', async () => {
  // The library logs the parse error in development.
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockReturnValueOnce();
  storage.files.set(PATH, '{"clientState":');
  await reopenCache();
  await fetchOfflineQuery('rates', () => 'stored');
  await reopenCache();

  expect(queryClient.getQueryData(['rates'])).toBe('stored');
});

test('a delayed write does not recreate the file after sign-out', async () => {
  await fetchOfflineQuery('rates', () => 'first');
  await fetchOfflineQuery('rates', () => 'second');
  stopPersisting();
  storage.files.clear();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(storage.files.has(PATH)).toBe(false);
});
