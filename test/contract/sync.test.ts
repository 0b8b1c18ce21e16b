import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  getServerTransactions,
  startServices,
} from '~test/support';

test('an item whose response was lost is saved once after a restart', async () => {
  const owner = await createOffice();
  const draft = buildTransactionDraft(await createAccount(owner));
  const { phone, getMemberServices, runSync } = await startServices({ member: owner });
  const stopFault = phone.network.failRequests('drop_response');
  await getMemberServices().outbox.enqueueItem(draft);
  await runSync();

  const restarted = await startServices({ phone });
  stopFault();
  await restarted.runSync();

  expect(restarted.getMemberServices().outbox.store.getState().items).toEqual([]);
  expect(await getServerTransactions(owner)).toMatchObject([{ clientId: draft.request.clientId }]);
});

test("a member's phone receives a change that another member makes", async () => {
  const owner = await createOffice();
  const app = await startServices({ member: await addTeller(owner) });
  const nextState = new Promise(app.getMemberServices().balanceStore.subscribe);

  const account = await createAccount(owner);

  expect((await nextState).accountsById.get(account.id)).toMatchObject(account);
});
