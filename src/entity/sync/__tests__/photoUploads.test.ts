import { waitFor } from '@testing-library/react-native';
import type { TransactionDraft } from '~/entity/outbox';
import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  getServerTransactions,
  signIn,
  startServices,
} from '~test/support';
import type { RunningServices } from '~test/support/services';

const UPLOAD_ROUTE = /^POST .*photos$/;

/** A teller's phone is offline, with a deposit or an overdraft in its outbox and photos for it. */
async function queuePhotos({
  kind = 'transaction' as TransactionDraft['kind'],
  isOverdraft = false,
  photoCount = 1,
} = {}) {
  const owner = await createOffice();
  const teller = await addTeller(owner);
  const type = isOverdraft ? 'withdrawal' : 'deposit';
  const draft = buildTransactionDraft(await createAccount(owner), { type });
  const { clientId } = draft.request;
  const app = await startServices({ member: teller });
  const { phone } = app;
  phone.network.setConnected(false);
  const { outbox, photoQueue } = app.getMemberServices();
  await outbox.enqueueItem({ ...draft, kind });
  await photoQueue.enqueuePhotos(clientId, phone.photoPicker.createPhotos(photoCount));
  await app.runSync();

  async function countPhotos() {
    const transactions = await getServerTransactions(owner);
    const isPhoto = (key: string) => key.startsWith('photos/');
    const fileCount = [...phone.storage.files.keys()].filter(isPhoto).length;
    expect([...phone.storage.values.keys()].filter(isPhoto)).toHaveLength(fileCount);
    return { server: transactions.flatMap(({ photoIds }) => photoIds).length, phone: fileCount };
  }

  return { app, phone, owner, teller, draft, clientId, countPhotos };
}

async function runWorkers(app: RunningServices) {
  app.phone.network.setConnected(true);
  await app.runSync();
  await app.getMemberServices().photoWorker.requestSync();
}

async function switchMember(app: RunningServices, member: Parameters<typeof signIn>[1]) {
  await app.services.session.endSession();
  app.phone.network.setConnected(true);
  await signIn(app.services, member);
  await runWorkers(app);
}

test('photos are uploaded after a restart, and then leave the phone', async () => {
  const { phone, countPhotos } = await queuePhotos({ photoCount: 2 });

  await runWorkers(await startServices({ phone }));

  expect(await countPhotos()).toEqual({ server: 2, phone: 0 });
});

test('an upload whose response is lost stores one photo', async () => {
  const { app, phone, countPhotos } = await queuePhotos();
  phone.network.failRequests('drop_response', { route: UPLOAD_ROUTE, count: 1 });

  await runWorkers(app);
  await runWorkers(app);

  expect(await countPhotos()).toEqual({ server: 1, phone: 0 });
});

test('a failed upload is retried without any trigger', async () => {
  const { app, phone, countPhotos } = await queuePhotos();
  const stopFault = phone.network.failRequests('unavailable', { route: UPLOAD_ROUTE });
  await runWorkers(app);

  stopFault();

  await waitFor(async () => expect(await countPhotos()).toEqual({ server: 1, phone: 0 }), {
    timeout: 40_000,
  });
});

test('a captive portal does not take the only copy of a photo', async () => {
  const { app, phone, countPhotos } = await queuePhotos();
  phone.network.failRequests('captive_portal', { route: UPLOAD_ROUTE });

  await runWorkers(app);

  expect(await countPhotos()).toEqual({ server: 0, phone: 1 });
});

test('a refused photo blocks neither its transaction nor the next photo', async () => {
  const { app, phone, countPhotos } = await queuePhotos({ photoCount: 2 });
  phone.network.failRequests('invalid_photo', { route: UPLOAD_ROUTE, count: 1 });

  await runWorkers(app);

  expect(await countPhotos()).toEqual({ server: 1, phone: 1 });
  expect(app.getMemberServices().photoQueue.store.getState().photos).toMatchObject([
    { failure: { code: 'invalid_photo' } },
  ]);
});

test('five faults on a healthy server mark a photo as failed', async () => {
  const { app, phone } = await queuePhotos();
  phone.network.failRequests('internal_error', { route: UPLOAD_ROUTE });

  for (let cycle = 0; cycle < 6; cycle += 1) await runWorkers(app);

  expect(phone.network.getRequests(UPLOAD_ROUTE)).toHaveLength(5);
  expect(app.getMemberServices().photoQueue.store.getState().photos).toMatchObject([
    { failure: { code: 'internal_error' } },
  ]);
});

test('the photos of a failed item stay until it is discarded', async () => {
  const { app, clientId, countPhotos } = await queuePhotos({ isOverdraft: true });
  await runWorkers(app);
  expect(await countPhotos()).toEqual({ server: 0, phone: 1 });

  await app.getMemberServices().outbox.discardItem(clientId);
  await runWorkers(app);

  expect(await countPhotos()).toEqual({ server: 0, phone: 0 });
});

test.each([
  ['approve', { server: 1, phone: 0 }],
  ['decline', { server: 0, phone: 0 }],
])('the photos of an approval request wait for the owner to %s', async (decision, expected) => {
  const { app, owner, countPhotos } = await queuePhotos({
    kind: 'approval_request',
    isOverdraft: true,
  });
  await runWorkers(app);
  expect(await countPhotos()).toEqual({ server: 0, phone: 1 });

  const { data: requests } = await owner.api.get('/approval-requests');
  await owner.api.post(`/approval-requests/${requests.items[0].id}/${decision}`, { reason: 'No' });
  await runWorkers(app);

  expect(await countPhotos()).toEqual(expected);
});

describe('after the author signs out', () => {
  test('photos of a saved transaction wait for the author', async () => {
    const { app, phone, owner, teller, countPhotos } = await queuePhotos();
    const stopFault = phone.network.failRequests('unavailable', { route: UPLOAD_ROUTE });
    await runWorkers(app);
    await app.services.session.endSession();
    stopFault();

    await switchMember(app, owner);
    expect(await countPhotos()).toEqual({ server: 0, phone: 1 });

    await switchMember(app, teller);
    expect(await countPhotos()).toEqual({ server: 1, phone: 0 });
  });

  test('another teller leaves the photos alone', async () => {
    const { app, owner, countPhotos } = await queuePhotos();

    await switchMember(app, await addTeller(owner));

    expect(await countPhotos()).toEqual({ server: 0, phone: 1 });
  });

  test('photos follow an item that the owner records', async () => {
    const { app, owner, draft, countPhotos } = await queuePhotos();
    await switchMember(app, owner);

    await app.getMemberServices().outbox.enqueueItem(draft);
    await runWorkers(app);

    expect(await countPhotos()).toEqual({ server: 1, phone: 0 });
  });

  test('photos go with an item that the owner discards', async () => {
    const { app, owner, clientId, countPhotos } = await queuePhotos();
    await switchMember(app, owner);

    await app.getMemberServices().outbox.discardItem(clientId);
    await runWorkers(app);

    expect(await countPhotos()).toEqual({ server: 0, phone: 0 });
  });
});
