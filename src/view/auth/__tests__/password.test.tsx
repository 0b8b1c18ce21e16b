import { router } from 'expo-router';
import {
  createOffice,
  createPublicApi,
  fillField,
  pressButton,
  readMailedCode,
  renderApp,
  screen,
} from '~test/render';

const NEW_PASSWORD = 'a new long password';

function logInWithNewPassword(email: string) {
  return createPublicApi().post('/auth/login', { email, password: NEW_PASSWORD });
}

async function submitPasswordChange(currentPassword: string) {
  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save');
}

test('a forgotten password is reset with the mailed code', async () => {
  const { email } = await createOffice();
  await renderApp();

  await pressButton('Forgot password?');
  await fillField('Email', email);
  await pressButton('Send link');
  await pressButton('Enter the code');
  await fillField('Code or link', await readMailedCode(email));
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
  await expect(logInWithNewPassword(email)).resolves.toHaveProperty('status', 200);
});

test('a reset link that launched the app ends on the sign-in screen', async () => {
  const { email } = await createOffice();
  await createPublicApi().post('/auth/request-password-reset', { email });
  await renderApp({ url: `/reset-password?code=${await readMailedCode(email)}` });

  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an expired reset link says how to get another', async () => {
  await renderApp({ url: '/reset-password?code=expired' });

  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Ask for a new one/);
});

test('a member changes their password', async () => {
  const owner = await createOffice();
  await renderApp({ member: owner, url: '/settings/password' });

  await submitPasswordChange(owner.password);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  await expect(logInWithNewPassword(owner.email)).resolves.toHaveProperty('status', 200);
});

test('a wrong current password is reported inline and signs nobody out', async () => {
  const { services } = await renderApp({ member: await createOffice(), url: '/settings/password' });

  await submitPasswordChange('wrong');

  expect(await screen.findByRole('alert')).toHaveTextContent('This isn’t your current password.');
  expect(services.session.store.getState().status).toBe('signed_in');
});
