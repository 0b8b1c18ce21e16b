import {
  addTeller,
  createOffice,
  createOwner,
  createPublicApi,
  createUniqueEmail,
  inviteOwner,
  readMailedCode,
} from '~test/support';

const publicApi = createPublicApi();

const logIn = ({ email, password }) => publicApi.post('/auth/login', { email, password });
const refreshTokens = ({ refreshToken }) => publicApi.post('/auth/refresh', { refreshToken });

test('an owner has no staff member or business before setup', async () => {
  const { api, email } = await createOwner();

  expect((await api.get('/me')).data).toEqual({ email, staffMember: null, business: null });
  await expect(api.get('/accounts')).rejects.toMatchObject({ status: 403, code: 'forbidden' });
});

test('a wrong password is refused', async () => {
  const { email } = await createOwner();

  await expect(logIn({ email, password: 'not-the-password' })).rejects.toMatchObject({
    status: 401,
    code: 'invalid_credentials',
  });
});

test('an invitation code works once', async () => {
  const oneTimeCode = await inviteOwner(createUniqueEmail());
  const body = { oneTimeCode, displayName: 'Omar', password: 'a-long-password' };
  await publicApi.post('/auth/accept-invite', body);

  await expect(publicApi.post('/auth/accept-invite', body)).rejects.toMatchObject({
    status: 422,
    code: 'invalid_one_time_code',
  });
});

test('a refresh token stays valid until a later one is used', async () => {
  const { tokens } = await createOwner();
  await refreshTokens(tokens);
  const { data: laterTokens } = await refreshTokens(tokens);
  await refreshTokens(laterTokens);

  await expect(refreshTokens(tokens)).rejects.toMatchObject({ status: 401 });
});

test('a password reset revokes the sessions and sets the new password', async () => {
  const { api, email } = await createOwner();
  const password = 'the-new-password';
  await publicApi.post('/auth/request-password-reset', { email });
  const oneTimeCode = await readMailedCode(email);
  await publicApi.post('/auth/reset-password', { oneTimeCode, password });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect((await logIn({ email, password })).status).toBe(200);
});

test('a password change revokes only the other sessions', async () => {
  const owner = await createOwner();
  const { data: otherTokens } = await logIn(owner);
  const passwords = { currentPassword: owner.password, newPassword: 'the-new-password' };
  await owner.api.post('/auth/change-password', passwords);

  await expect(refreshTokens(otherTokens)).rejects.toMatchObject({ status: 401 });
  expect((await owner.api.get('/me')).status).toBe(200);
});

test('a disabled member is refused on requests and on refresh', async () => {
  const owner = await createOffice();
  const teller = await addTeller(owner);
  await owner.api.patch(`/staff/${teller.staffId}`, { status: 'disabled' });

  const expected = { status: 403, code: 'staff_disabled' };
  await expect(teller.api.get('/accounts')).rejects.toMatchObject(expected);
  await expect(refreshTokens(teller.tokens)).rejects.toMatchObject(expected);
});

test('staff read the names of colleagues but not their addresses', async () => {
  const teller = await addTeller(await createOffice());

  expect((await teller.api.get('/staff')).data.items).toMatchObject([
    { displayName: 'Omar Owner', role: 'owner', email: null },
    { displayName: 'Tala Teller', role: 'staff', email: teller.email, status: 'active' },
  ]);
});

test('the owner revokes the session of a member', async () => {
  const owner = await createOffice();
  const teller = await addTeller(owner);
  const { items } = (await owner.api.get('/sessions')).data;
  await owner.api.delete(`/sessions/${items.find(({ isCurrent }) => !isCurrent).id}`);

  await expect(teller.api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
});
