import { URL } from 'node:url';
import { runSimulation } from './runSimulation';
import { STORAGE_ERROR } from './SimulatedPhone';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

// msw parses each request's URL several times, which is slow with Expo's URL polyfill.
globalThis.URL = URL;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function expectSavedOnceInOrderUnlessFailed(phone, office) {
  const { items } = phone.getServices().outbox.store.getState();
  const expectedIds = [...phone.oracle.confirmedItems]
    .filter(
      ([id, { draft }]) => draft.kind === 'transaction' && !items.some((item) => item.id === id)
    )
    .map(([id]) => id);
  const savedIds = office.transactions
    .map(({ clientId }) => clientId)
    .filter((id) => phone.oracle.confirmedItems.has(id));

  expect(items.filter((item) => !item.failure)).toEqual([]);
  expect(savedIds).toEqual(expectedIds);
}

function expectServerBalances(phone, office) {
  const { accountsById } = phone.getServices().balanceStore.getState();
  for (const { id, balances } of office.accounts.values()) {
    expect(accountsById.get(id)?.balances).toEqual(balances);
  }
}

test.each(SEEDS)('three phones count and save each item exactly once: seed %i', async (seed) => {
  const { environment, phones } = await runSimulation(seed);

  for (const phone of phones) {
    expectSavedOnceInOrderUnlessFailed(phone, environment.office);
    expectServerBalances(phone, environment.office);
    expect(phone.fakePhone.reportedErrors.filter((error) => error !== STORAGE_ERROR)).toEqual([]);
  }
});
