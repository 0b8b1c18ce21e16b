import { getBalanceMinor, getDisplayedAccount } from '~/entity/balance';
import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  flushPromises,
  startServices,
} from '~test/support';

/** Starts a teller's phone under fake timers, in an office with one account and no transaction. */
export async function startTellerPhone() {
  jest.useFakeTimers();
  const owner = await createOffice();
  const teller = await addTeller(owner);
  const account = await createAccount(owner);
  let app = await startServices({ member: teller });
  const getServices = () => app.getMemberServices();

  async function confirmDraft(draft) {
    await getServices().outbox.enqueueItem(draft);
    await flushPromises();
  }

  return {
    owner,
    teller,
    account,
    phone: app.phone,
    getServices,
    confirmDraft,
    confirmTransaction: (fields) => confirmDraft(buildTransactionDraft(account, fields)),
    getItems: () => getServices().outbox.store.getState().items,
    getProfile: () => app.services.session.store.getState().profile,
    getUsdBalance: () =>
      Number(getBalanceMinor(getDisplayedAccount(getServices().balanceStore, account.id), 'USD')),
    async runSync(cycleCount = 1) {
      for (let cycle = 0; cycle < cycleCount; cycle++) await app.runSync();
    },
    async restartApp() {
      app = await startServices({ phone: app.phone });
    },
  };
}
