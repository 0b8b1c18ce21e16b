import { createAccount, createOffice } from '~test/support';

let owner;
beforeEach(async () => {
  owner = await createOffice();
});

const getFeed = async (params) => (await owner.api.get('/accounts', { params })).data;

test('the change feed returns only the changes after the cursor, in order', async () => {
  const first = await createAccount(owner, { name: 'First' });
  const second = await createAccount(owner, { name: 'Second' });
  await createAccount(owner, { name: 'Unchanged' });
  const { nextCursor } = await getFeed({});
  await owner.api.delete(`/accounts/${second.id}`);
  await owner.api.patch(`/accounts/${first.id}`, { note: 'Call first' });

  expect((await getFeed({ cursor: nextCursor })).items).toMatchObject([
    { id: second.id, deleted: true },
    { id: first.id, note: 'Call first' },
  ]);
});

test('the change feed keeps its cursor while nothing changes', async () => {
  const { nextCursor } = await getFeed({});

  expect(nextCursor).toEqual(expect.any(String));
  expect(await getFeed({ cursor: nextCursor })).toEqual({ items: [], nextCursor, hasMore: false });
});

test('a repeated id returns the existing account', async () => {
  const account = await createAccount(owner);

  const response = await owner.api.post('/accounts', { id: account.id, name: 'Other' });

  expect(response).toMatchObject({ status: 200, data: account });
});

test('deleting an account that has transactions archives it', async () => {
  const account = await createAccount(owner, { balances: { USD: 500 } });

  const { data } = await owner.api.delete(`/accounts/${account.id}`);

  expect(data).toMatchObject({ archived: true, deleted: false, balances: account.balances });
});

test('a currency in which an account has a balance cannot be deactivated', async () => {
  await createAccount(owner, { balances: { EUR: 500 } });

  await expect(owner.api.patch('/business', { currencies: ['USD'] })).rejects.toMatchObject({
    status: 409,
    code: 'currency_in_use',
  });
});
