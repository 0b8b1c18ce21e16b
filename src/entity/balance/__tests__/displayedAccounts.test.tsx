import { act, renderHook } from '@testing-library/react-native';
import {
  buildAccountDraft,
  buildTransactionDraft,
  createAccount,
  createOffice,
  flushPromises,
  startServices,
} from '~test/support';
import { BalanceContext, useAccountSearch, useDisplayedAccount } from '../model/balanceContext';

let owner;
let amal;
let ziad;
let app;
beforeEach(async () => {
  owner = await createOffice();
  amal = await createAccount(owner, { name: 'Amal', balances: { USD: 9_800, EUR: 100 } });
  ziad = await createAccount(owner, { name: 'Ziad' });
  app = await startServices({ member: owner });
});

function renderBalanceHook(useValue) {
  const { balanceStore } = app.getMemberServices();
  const wrapper = ({ children }) => (
    <BalanceContext value={balanceStore}>{children}</BalanceContext>
  );
  return renderHook(useValue, { wrapper }).result;
}

async function confirmOffline(draft) {
  app.phone.network.setConnected(false);
  await act(() => app.getMemberServices().outbox.enqueueItem(draft));
}

const formatBalances = ({ current }) =>
  current.balances.map(
    ({ amountMinor, currency, isUnsynced }) =>
      `${amountMinor} ${currency}${isUnsynced ? ' unsynced' : ''}`
  );

test('a pending transfer changes both accounts, in its currency only', async () => {
  const sender = renderBalanceHook(() => useDisplayedAccount(amal.id));
  const receiver = renderBalanceHook(() => useDisplayedAccount(ziad.id));
  const fields = { amountMinor: 1_000, commissionType: 'fixed', commissionValue: '1' };
  await confirmOffline(buildTransactionDraft(amal, { ...fields, toAccount: ziad }));

  expect(formatBalances(sender)).toEqual(['100 EUR', '8700 USD unsynced']);
  expect(formatBalances(receiver)).toEqual(['1000 USD unsynced']);
});

test('a pending exchange changes both currencies', async () => {
  const account = renderBalanceHook(() => useDisplayedAccount(amal.id));
  const fields = { type: 'exchange', amountMinor: 5_000, toCurrency: 'EUR', rate: '0.9' };
  await confirmOffline(buildTransactionDraft(amal, fields));

  expect(formatBalances(account)).toEqual(['4600 EUR unsynced', '4800 USD unsynced']);
});

test('a new account is listed once, in name order, before and after it is sent', async () => {
  const accountIds = renderBalanceHook(() => useAccountSearch(''));
  const draft = buildAccountDraft({ name: 'Noor' });
  await confirmOffline(draft);
  expect(accountIds.current).toEqual([amal.id, draft.request.id, ziad.id]);

  app.phone.network.setConnected(true);
  await act(app.runSync);
  expect(accountIds.current).toEqual([amal.id, draft.request.id, ziad.id]);
});

test('an incoming transaction renders neither the list nor another account', async () => {
  const useUnaffected = jest.fn(function useListAndAccount() {
    return [useAccountSearch(''), useDisplayedAccount(amal.id)];
  });
  renderBalanceHook(useUnaffected);
  const affected = renderBalanceHook(() => useDisplayedAccount(ziad.id));

  await act(async () => {
    await owner.api.post('/transactions', buildTransactionDraft(ziad).request);
    await flushPromises();
  });

  expect(formatBalances(affected)).toEqual(['10000 USD']);
  expect(useUnaffected).toHaveBeenCalledTimes(1);
});

test("an account with pending items keeps its identity when another account's change", async () => {
  await confirmOffline(buildTransactionDraft(amal));
  const account = renderBalanceHook(() => useDisplayedAccount(amal.id));
  const previous = account.current;
  await confirmOffline(buildTransactionDraft(ziad));

  expect(account.current === previous).toBe(true);
});
