import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceAdapters, LocalAuthentication } from '~/shared/device';
import type { Session } from '~/shared/session';
import { type ClockReading, hasLockTimeoutElapsed } from '../lib/hasLockTimeoutElapsed';
import { readLockSetting, writeLockSetting } from './lockSetting';

export interface LockState {
  isEnabled: boolean;
  /**
   * "covered" lasts while the app is in the background. The phone shows the last frame before the
   * app learns that it has returned, so that frame must not hold content.
   */
  status: 'unlocked' | 'covered' | 'locked';
  promptStatus: 'idle' | 'open' | 'failed';
  enrolledLevel: Awaited<ReturnType<LocalAuthentication['getEnrolledLevel']>>;
}

export interface AppLock {
  store: StoreApi<LockState>;
  /** Opens the phone's prompt, unless it is already open. Never rejects. */
  unlockApp(): Promise<void>;
  /** Changes nothing unless the user passes the phone's prompt. */
  setLockEnabled(isEnabled: boolean): Promise<void>;
  stopLock(): void;
}

/** Call after the stored session is restored. The returned lock is already locked, if enabled. */
export async function startAppLock(
  device: DeviceAdapters,
  session: Session,
  i18n: I18n
): Promise<AppLock> {
  const { lifecycle, localAuthentication } = device;
  const { reportError } = device.crashReports;
  const wasEnabled = await readLockSetting(device);
  const store = createStore<LockState>(() => ({
    isEnabled: wasEnabled,
    status: 'unlocked',
    promptStatus: 'idle',
    enrolledLevel: 'passcode',
  }));
  let backgroundPeriod: { start: ClockReading; isCausedByPrompt: boolean } | null = null;

  function readClocks(): ClockReading {
    return { wallTimeMs: Date.now(), monotonicTimeMs: lifecycle.getMonotonicTimeMs() };
  }

  function isLockInEffect(): boolean {
    return store.getState().isEnabled && session.store.getState().status !== 'signed_out';
  }

  async function saveSetting(isEnabled: boolean): Promise<void> {
    await writeLockSetting(device, isEnabled);
    store.setState({ isEnabled });
    await localAuthentication.setAppSwitcherProtection(isEnabled).catch(reportError);
  }

  async function checkEnrollment(): Promise<void> {
    const enrolledLevel = await localAuthentication.getEnrolledLevel();
    store.setState({ enrolledLevel });
    if (enrolledLevel === 'none' && isLockInEffect()) await session.endSession('passcode_removed');
  }

  async function promptUser(message: string): Promise<boolean> {
    if (store.getState().promptStatus === 'open') return false;
    store.setState({ promptStatus: 'open' });
    const isAuthenticated = await localAuthentication
      .authenticateUser({ message, cancelLabel: i18n.t('actions.cancel') })
      .catch(reportError);
    if (!isAuthenticated) {
      store.setState(({ status }) => ({ promptStatus: status === 'locked' ? 'failed' : 'idle' }));
      return false;
    }
    // Time spent on Android's passcode screen must not lock the app again.
    if (backgroundPeriod) backgroundPeriod.start = readClocks();
    store.setState({ status: 'unlocked', promptStatus: 'idle' });
    return true;
  }

  async function unlockApp(): Promise<void> {
    await checkEnrollment().catch(reportError);
    // A prompt cannot open in the background. Returning to the foreground opens it.
    if (store.getState().status !== 'locked' || backgroundPeriod) return;
    await promptUser(i18n.t('lock:prompts.unlock'));
  }

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    const message = i18n.t(isEnabled ? 'lock:prompts.enable' : 'lock:prompts.disable');
    if (await promptUser(message)) await saveSetting(isEnabled);
  }

  function handleBackground(): void {
    const { status, promptStatus } = store.getState();
    backgroundPeriod ??= { start: readClocks(), isCausedByPrompt: promptStatus === 'open' };
    if (status === 'unlocked' && isLockInEffect()) store.setState({ status: 'covered' });
  }

  function handleForeground(): void {
    // Null after "inactive", which iOS reports during the prompt.
    if (!backgroundPeriod) return;
    const { start, isCausedByPrompt } = backgroundPeriod;
    backgroundPeriod = null;

    if (isLockInEffect() && hasLockTimeoutElapsed(start, readClocks())) {
      store.setState({ status: 'locked' });
    } else if (store.getState().status === 'covered') {
      store.setState({ status: 'unlocked' });
    }
    if (!isCausedByPrompt) void unlockApp();
  }

  function handleSignIn(): void {
    // Only a sign-in with the password turns off a lock whose passcode was removed.
    const { isEnabled, enrolledLevel } = store.getState();
    if (isEnabled && enrolledLevel === 'none') saveSetting(false).catch(reportError);
  }

  const subscriptions = [
    lifecycle.subscribeToStatus((appStatus) => {
      if (appStatus === 'background') handleBackground();
      if (appStatus === 'active') handleForeground();
    }),
    session.store.subscribe(({ status }, previous) => {
      if (status === 'signed_out') store.setState({ status: 'unlocked', promptStatus: 'idle' });
      else if (previous.status === 'signed_out') handleSignIn();
    }),
  ];

  if (wasEnabled) localAuthentication.setAppSwitcherProtection(true).catch(reportError);
  if (isLockInEffect()) store.setState({ status: 'locked' });
  void unlockApp();

  const stopLock = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
  return { store, unlockApp, setLockEnabled, stopLock };
}
