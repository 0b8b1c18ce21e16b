import { router } from 'expo-router';
import {
  act,
  buildAccountDraft,
  createOffice,
  createUniqueEmail,
  fillField,
  inviteOwner,
  pressButton,
  readMailedCode,
  renderApp,
  screen,
} from '~test/render';

async function inviteTeller() {
  const owner = await createOffice();
  const email = createUniqueEmail();
  await owner.api.post('/staff', { email });
  const code = await readMailedCode(email);
  return { owner, code, url: `/accept-invite?code=${code}` };
}

async function submitInvitation(password = 'a long password') {
  await fillField('Your name', 'Dana Levi');
  await fillField('Password', password);
  await pressButton('Accept invitation');
}

test('a link supplies the code, and accepting opens the Accounts tab', async () => {
  const { url } = await inviteTeller();
  await renderApp({ url });
  expect(screen.queryByLabelText('Code or link')).not.toBeOnTheScreen();

  await submitInvitation();

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('an owner who pastes the link continues to business setup', async () => {
  const code = await inviteOwner(createUniqueEmail());
  await renderApp();

  await pressButton('I have an invitation');
  await fillField('Code or link', `https://ledger.example.com/invite?code=${code}`);
  await submitInvitation();

  expect(await screen.findByRole('button', { name: 'Create business' })).toBeOnTheScreen();
});

test('a short password is reported inline', async () => {
  await renderApp({ url: '/accept-invite?code=abc' });

  await submitInvitation('short');

  expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen();
});

test('an expired link can be replaced without filling the form again', async () => {
  const { code } = await inviteTeller();
  await renderApp({ url: '/accept-invite?code=expired' });
  await submitInvitation();
  expect(await screen.findByRole('alert')).toHaveTextContent(/incorrect, used or expired/);

  await fillField('Code or link', code);
  await pressButton('Accept invitation');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

test('closing a link that launched the app opens the sign-in screen', async () => {
  await renderApp({ url: '/accept-invite?code=abc' });

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('while someone is signed in', () => {
  test('the link is accepted after signing out', async () => {
    const { owner, url } = await inviteTeller();
    const { services } = await renderApp({ member: owner });
    await act(async () => router.navigate(url));

    await pressButton('Sign out and continue');
    await submitInvitation();

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
    expect(services.session.store.getState()).toHaveProperty(
      'profile.staffMember.displayName',
      'Dana Levi'
    );
  });

  test('the link warns about unsent entries', async () => {
    const { owner, url } = await inviteTeller();
    const app = await renderApp({ member: owner, url });

    app.phone.network.setConnected(false);
    await app.getMemberServices().outbox.enqueueItem(buildAccountDraft({ name: 'Amal' }));

    expect(await screen.findByText('1 entry hasn’t been sent')).toBeOnTheScreen();
  });

  test('staying signed in opens the Accounts tab', async () => {
    const { owner, url } = await inviteTeller();
    await renderApp({ member: owner, url });

    await pressButton('Stay signed in');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });
});
