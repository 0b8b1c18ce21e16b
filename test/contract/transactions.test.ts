import { randomUUID } from 'node:crypto';
import { SAMPLE_JPEG } from '~test/fakePhone/FakePhotoPicker';
import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  getServerBalances,
  getServerTransactions,
} from '~test/support';

const OVERDRAFT = { type: 'withdrawal', amountMinor: 15_000 };

let owner;
let account;
beforeEach(async () => {
  owner = await createOffice();
  account = await createAccount(owner, { balances: { USD: 10_000 } });
});

const buildRequest = (fields = {}) => buildTransactionDraft(account, fields).request;
const postTransaction = async (fields = {}, member = owner) =>
  (await member.api.post('/transactions', buildRequest(fields))).data.transaction;
const getBalances = () => getServerBalances(owner, account.id);

test('a repeated clientId returns the original, even if a rule now refuses it', async () => {
  const request = buildRequest({ type: 'withdrawal' });
  const first = await owner.api.post('/transactions', request);
  const repeat = await owner.api.post('/transactions', request);

  expect([first.status, repeat.status]).toEqual([201, 200]);
  expect(repeat.data).toEqual(first.data);
  expect(repeat.data.accounts[0].balances).toEqual([{ currency: 'USD', amountMinor: 0 }]);
});

test('only the owner can confirm a negative balance', async () => {
  const confirmed = { ...OVERDRAFT, confirmNegativeBalance: true };
  const refusal = { status: 409, code: 'negative_balance' };
  await expect(postTransaction(confirmed, await addTeller(owner))).rejects.toMatchObject(refusal);
  await expect(postTransaction(OVERDRAFT)).rejects.toMatchObject(refusal);
  await postTransaction(confirmed);

  expect(await getBalances()).toEqual({ USD: -5_000 });
});

test('an archived account refuses transactions', async () => {
  await owner.api.delete(`/accounts/${account.id}`);

  await expect(postTransaction()).rejects.toMatchObject({ status: 409, code: 'account_archived' });
});

test('a field of another transaction type is refused', async () => {
  await expect(postTransaction({ type: 'deposit', rate: '0.9' })).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
  });
});

test('an inactive currency is refused', async () => {
  await expect(postTransaction({ currency: 'JOD' })).rejects.toMatchObject({
    status: 422,
    code: 'currency_inactive',
  });
});

test('filters match either side of a transfer or an exchange', async () => {
  const toAccount = await createAccount(owner, { name: 'Café Müller' });
  const transfer = await postTransaction({ toAccount, amountMinor: 100 });
  const exchangeFields = { type: 'exchange', amountMinor: 100, toCurrency: 'EUR', rate: '0.9' };
  const exchange = await postTransaction(exchangeFields);

  expect(await getServerTransactions(owner, { accountId: toAccount.id })).toEqual([transfer]);
  expect(await getServerTransactions(owner, { search: 'muller' })).toEqual([transfer]);
  expect(await getServerTransactions(owner, { currency: 'EUR' })).toEqual([exchange]);
});

test('a search finds a transaction by its number', async () => {
  const transaction = await postTransaction();

  expect(await getServerTransactions(owner, { search: '2' })).toEqual([transaction]);
});

test('pages are ordered by posting date, then by number', async () => {
  await postTransaction({ occurredAt: new Date(Date.now() - 48 * 3_600_000).toISOString() });
  await postTransaction();
  const getPage = async (cursor) =>
    (await owner.api.get('/transactions', { params: { limit: 2, cursor } })).data;

  const firstPage = await getPage(undefined);

  expect(firstPage.items).toMatchObject([{ sequenceNumber: 3 }, { sequenceNumber: 1 }]);
  expect(await getPage(firstPage.nextCursor)).toMatchObject({
    items: [{ sequenceNumber: 2 }],
    nextCursor: null,
    hasMore: false,
  });
});

test('a repeated void reverses once', async () => {
  const { id } = await postTransaction({ amountMinor: 700 });
  await owner.api.post(`/transactions/${id}/void`, { reason: 'Wrong customer' });
  const { data } = await owner.api.post(`/transactions/${id}/void`, { reason: 'Repeat' });

  expect(data.transaction).toMatchObject({ status: 'voided', voidReason: 'Wrong customer' });
  expect(await getBalances()).toEqual({ USD: 10_000 });
});

test('a correction checks only the final balances', async () => {
  const [deposit] = await getServerTransactions(owner);
  await postTransaction({ type: 'withdrawal', amountMinor: 8_000 });
  const correction = { reason: 'Typo', replacement: buildRequest({ amountMinor: 9_000 }) };

  const { data } = await owner.api.post(`/transactions/${deposit.id}/correct`, correction);

  expect(data.transaction.replacedTransactionId).toBe(deposit.id);
  expect(await getBalances()).toEqual({ USD: 1_000 });
});

test('a repeated upload attaches one photo', async () => {
  const { id } = await postTransaction();
  const photoId = randomUUID();
  const form = new FormData();
  form.append('id', photoId);
  form.append('file', new Blob([SAMPLE_JPEG], { type: 'image/jpeg' }), 'photo.jpg');
  await owner.api.post(`/transactions/${id}/photos`, form);
  await owner.api.post(`/transactions/${id}/photos`, form);

  expect((await owner.api.get(`/transactions/${id}`)).data.photoIds).toEqual([photoId]);
});

describe('an approval request', () => {
  let teller;
  let approvalPath;
  beforeEach(async () => {
    teller = await addTeller(owner);
    const { data } = await teller.api.post('/approval-requests', buildRequest(OVERDRAFT));
    approvalPath = `/approval-requests/${data.id}`;
  });

  test('is found by its clientId', async () => {
    const { data: other } = await teller.api.post('/approval-requests', buildRequest(OVERDRAFT));
    const params = { clientId: other.clientId };

    expect((await teller.api.get('/approval-requests', { params })).data.items).toEqual([other]);
  });

  test('is posted once, with its author and its approver', async () => {
    await owner.api.post(`${approvalPath}/approve`);
    const { transaction } = (await owner.api.post(`${approvalPath}/approve`)).data;

    expect(transaction).toMatchObject({ createdBy: teller.staffId, approvedBy: owner.staffId });
    expect(await getBalances()).toEqual({ USD: -5_000 });
  });

  test('cannot be approved after it was declined', async () => {
    await owner.api.post(`${approvalPath}/decline`, { reason: 'Too large' });

    await expect(owner.api.post(`${approvalPath}/approve`)).rejects.toMatchObject({
      status: 409,
      code: 'already_decided',
    });
  });
});
