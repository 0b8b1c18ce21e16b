import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard } from 'react-native';
import { showToast } from '~/shared/ui';
import {
  act,
  createAccount,
  createFakePhone,
  createOffice,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '~test/render';

/** Turns the lock on. Later prompts fail until the test calls `unlockApp`. */
async function renderWithLock(url?: string) {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const app = await renderApp({ member: owner, url });
  await act(() => app.services.appLock.setLockEnabled(true));
  app.phone.lock.answerPrompt = () => false;
  return { ...app, account };
}

async function lockApp(phone) {
  phone.setAppStatus('background');
  phone.advanceClock(120_000);
  phone.setAppStatus('active');
  await screen.findByText('Couldn’t confirm that it’s you.');
}

async function unlockApp(phone) {
  phone.lock.answerPrompt = () => true;
  await pressButton('Try again');
}

test('a deep link at launch opens only after unlocking', async () => {
  const { phone, account, restartApp } = await renderWithLock();

  await restartApp(`/accounts/${account.id}`);
  expect(screen.getByText('Mizan is locked')).toBeOnTheScreen();
  expect(screen.queryByText(account.name)).not.toBeOnTheScreen();

  await unlockApp(phone);
  expect(await screen.findByRole('heading', { name: account.name })).toBeOnTheScreen();
});

test.each(['/accept-invite?code=abc', '/unknown'])('the lock covers %s', async (url) => {
  const { phone } = await renderWithLock();
  await lockApp(phone);

  await act(async () => router.navigate(url));

  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});

test('the lock covers an open sheet', async () => {
  const { phone } = await renderWithLock('/settings');
  await pressButton('Sign out');

  await lockApp(phone);

  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});

test('a screen reader speaks a toast only while the app is unlocked', async () => {
  const { phone } = await renderWithLock();
  const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await lockApp(phone);
  await act(async () => showToast('While locked'));
  await unlockApp(phone);
  await act(async () => showToast('After unlocking'));

  expect(announceMessage).not.toHaveBeenCalledWith('While locked');
  expect(announceMessage).toHaveBeenCalledWith('After unlocking');
});

test('a half-filled form survives the lock', async () => {
  const { phone } = await renderWithLock('/accounts/new');
  await fillField('Name', 'Dana Le');

  await lockApp(phone);
  await unlockApp(phone);

  expect(await screen.findByDisplayValue('Dana Le')).toBeOnTheScreen();
});

test('content is hidden while the app is in the background', async () => {
  const { phone, account } = await renderWithLock();
  await screen.findByText(account.name);

  await act(async () => phone.setAppStatus('background'));

  expect(screen.queryByText(account.name)).not.toBeOnTheScreen();
});

test('the keyboard is dismissed on locking, and again if it opens under the lock', async () => {
  const { phone } = await renderWithLock();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await lockApp(phone);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
  expect(dismissKeyboard).toHaveBeenCalledTimes(2);
});

test('the Back button does not reach the navigator after a locked launch', async () => {
  const { phone, account, restartApp } = await renderWithLock();
  let resolvePrompt;
  phone.lock.answerPrompt = () => new Promise((resolve) => (resolvePrompt = resolve));
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await restartApp(`/accounts/${account.id}`);
  await act(async () => resolvePrompt(false));

  const [, handleBackPress] = addListener.mock.lastCall!;
  await act(async () => void handleBackPress({} as never));

  expect(app.getPathname()).toBe(`/accounts/${account.id}`);
});

test('the sign-in screen explains that the passcode was removed', async () => {
  const { phone, restartApp } = await renderWithLock();
  phone.lock.enrolledLevel = 'none';

  await restartApp();

  expect(await screen.findByText(/passcode was removed/)).toBeOnTheScreen();
});

test('the toggle is disabled, with an explanation, until the phone has a passcode', async () => {
  const phone = createFakePhone();
  phone.lock.enrolledLevel = 'none';
  await renderApp({ member: await createOffice(), phone, url: '/settings' });
  expect(await screen.findByRole('switch', { name: 'App lock' })).toBeDisabled();
  expect(screen.getByText(/first set a passcode/)).toBeOnTheScreen();

  phone.setAppStatus('background');
  phone.lock.enrolledLevel = 'passcode';
  phone.setAppStatus('active');
  await pressControl('switch', 'App lock');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});
