import {
  addTeller,
  createFakePhone,
  createOffice,
  fakeApi,
  fillField,
  pressButton,
  pressControl,
  readMailedCode,
  renderApp,
  screen,
  startServices,
  waitFor,
} from '~test/render';

const EMAIL = 'dana@example.com';

async function submitInvitation(email: string) {
  await pressButton('Invite staff');
  await fillField('Email', email);
  await pressButton('Send invitation');
}

async function renderTellerPage() {
  const owner = await createOffice();
  const teller = await addTeller(owner);
  const { phone } = await renderApp({ member: owner, url: `/settings/staff/${teller.staffId}` });
  return { owner, teller, phone };
}

describe('invitations', () => {
  test('an invited person is listed', async () => {
    await renderApp({ member: await createOffice(), url: '/settings/staff' });

    await submitInvitation(EMAIL);

    expect(await screen.findByRole('button', { name: new RegExp(EMAIL) })).toHaveTextContent(
      /Invited/
    );
  });

  test('the mail is requested in the inviter’s language', async () => {
    const phone = createFakePhone({ language: 'ar' });
    await renderApp({ member: await createOffice(), phone, url: '/settings/staff' });

    await pressButton('دعوة موظف');
    await fillField('البريد الإلكتروني', EMAIL);
    await pressButton('إرسال الدعوة');

    await screen.findByText(EMAIL);
    const [request] = phone.network.getRequests('POST /staff');
    expect(JSON.parse(String(request?.body))).toEqual({ email: EMAIL, language: 'ar' });
  });

  test('inviting a member again is reported inline', async () => {
    const owner = await createOffice();
    const teller = await addTeller(owner);
    await renderApp({ member: owner, url: '/settings/staff' });

    await submitInvitation(teller.email);

    expect(await screen.findByRole('alert')).toHaveTextContent(/already on your staff list/);
  });

  test('one that has not gone out is flagged from Settings onward', async () => {
    const owner = await createOffice();
    await owner.api.post('/staff', { email: EMAIL });
    fakeApi.getOffice(owner).staffMembers.at(-1)!.invitationMailStatus = 'delayed';
    await renderApp({ member: owner, url: '/settings' });
    expect(await screen.findByText('An invitation hasn’t gone out')).toBeOnTheScreen();

    await pressButton('Staff');
    await pressButton(/Invitation not sent yet/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/keeps trying/);
  });

  test('resending mails a new code', async () => {
    const owner = await createOffice();
    const { data: invited } = await owner.api.post('/staff', { email: EMAIL });
    const firstCode = await readMailedCode(EMAIL);
    await renderApp({ member: owner, url: `/settings/staff/${invited.id}` });

    await pressButton('Resend invitation');

    await screen.findByText('Sending a new invitation');
    expect(await readMailedCode(EMAIL)).not.toBe(firstCode);
  });
});

describe('a staff member', () => {
  test('is granted the right to void', async () => {
    const { teller } = await renderTellerPage();

    await pressControl('switch', 'Void and correct');

    await waitFor(async () =>
      expect((await teller.api.get('/me')).data.staffMember.canVoid).toBe(true)
    );
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('keeps the saved right if granting fails', async () => {
    const { phone } = await renderTellerPage();
    phone.network.failRequests('drop_request', { route: /^PATCH/ });

    await pressControl('switch', 'Void and correct');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('is disabled after a confirmation', async () => {
    const { teller } = await renderTellerPage();

    await pressButton('Disable access');
    await pressButton('Disable');

    expect(await screen.findByText('Disabled')).toBeOnTheScreen();
    await expect(teller.api.get('/me')).rejects.toMatchObject({ code: 'staff_disabled' });
  });

  test('is enabled again', async () => {
    const { owner, teller } = await renderTellerPage();
    await owner.api.patch(`/staff/${teller.staffId}`, { status: 'disabled' });

    await pressButton('Enable access');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('with an unknown id is reported as not found', async () => {
    await renderApp({ member: await createOffice(), url: '/settings/staff/unknown' });

    expect(await screen.findByText('Staff member not found')).toBeOnTheScreen();
  });
});

describe('signed-in phones', () => {
  test('revoking one signs it out and removes its row', async () => {
    const owner = await createOffice();
    const phone = createFakePhone({ deviceName: 'Galaxy A15' });
    const { services } = await startServices({ member: await addTeller(owner), phone });
    await renderApp({ member: owner, url: '/settings/phones' });

    await pressButton(/Galaxy A15/);
    await pressButton('Sign out phone');

    await screen.findByText('Phone signed out');
    expect(screen.queryByText('Galaxy A15')).not.toBeOnTheScreen();
    await waitFor(() => expect(services.session.store.getState().status).toBe('signed_out'));
  });

  test('the current phone cannot be revoked', async () => {
    await renderApp({ member: await createOffice(), url: '/settings/phones' });

    expect(await screen.findByRole('button', { name: /This phone/ })).toBeDisabled();
  });

  test('a failed load can be retried', async () => {
    const phone = createFakePhone();
    const stopFault = phone.network.failRequests('drop_request', { route: 'GET /sessions' });
    await renderApp({ member: await createOffice(), phone, url: '/settings/phones' });
    await screen.findByText('No connection');

    stopFault();
    await pressButton('Retry');

    expect(await screen.findByText(/^Last used/)).toBeOnTheScreen();
  });
});
