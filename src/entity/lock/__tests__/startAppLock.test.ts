import { createOffice, flushPromises, signIn, startServices } from '~test/support';

const TWO_MINUTES_MS = 120_000;

/** Signs in and turns the lock on, which leaves the app unlocked. */
async function startWithLock() {
  const owner = await createOffice();
  const { phone, services } = await startServices({ member: owner });
  await services.appLock.setLockEnabled(true);
  phone.lock.prompts.length = 0;
  return { owner, phone, ...services, getLockState: services.appLock.store.getState };
}

async function relaunchApp(phone) {
  const { services } = await startServices({ phone });
  await flushPromises();
  return { ...services, getLockState: services.appLock.store.getState };
}

async function suspendAndResumeApp(phone, durationMs) {
  phone.setAppStatus('background');
  phone.advanceClock(durationMs);
  phone.setAppStatus('active');
  await flushPromises();
}

describe('the setting', () => {
  test('is off on a new phone', async () => {
    const { phone } = await startServices({ member: await createOffice() });

    const { getLockState } = await relaunchApp(phone);
    await suspendAndResumeApp(phone, TWO_MINUTES_MS);

    expect(getLockState().status).toBe('unlocked');
    expect(phone.lock.prompts).toEqual([]);
  });

  test('stays on if the prompt for turning it off fails', async () => {
    const { phone, appLock, getLockState } = await startWithLock();
    phone.lock.answerPrompt = () => false;

    await appLock.setLockEnabled(false);

    expect(getLockState().isEnabled).toBe(true);
  });

  test('does not change if it cannot be stored', async () => {
    const { phone, appLock, getLockState } = await startWithLock();
    phone.storage.failWrites();

    await expect(appLock.setLockEnabled(false)).rejects.toMatchObject({ code: 'storage' });
    expect(getLockState().isEnabled).toBe(true);
  });

  test('hides the app switcher preview only while it is on', async () => {
    const { phone, appLock } = await startWithLock();
    expect(phone.lock.isAppSwitcherProtected).toBe(true);

    await appLock.setLockEnabled(false);

    expect(phone.lock.isAppSwitcherProtected).toBe(false);
  });
});

describe('a launch', () => {
  test('is locked before anything can render', async () => {
    const { phone } = await startWithLock();
    phone.lock.answerPrompt = () => new Promise(() => undefined);

    const { services } = await startServices({ phone });

    expect(services.appLock.store.getState().status).toBe('locked');
  });

  test('hides the app switcher preview again', async () => {
    const { phone } = await startWithLock();
    phone.lock.isAppSwitcherProtected = false;

    await relaunchApp(phone);

    expect(phone.lock.isAppSwitcherProtected).toBe(true);
  });

  test('does not prompt while signed out', async () => {
    const { phone, session } = await startWithLock();
    await session.endSession();

    await relaunchApp(phone);

    expect(phone.lock.prompts).toEqual([]);
  });

  test('stays locked if the prompt throws', async () => {
    const { phone } = await startWithLock();
    phone.lock.answerPrompt = () => Promise.reject(new Error('No current activity'));

    const { getLockState } = await relaunchApp(phone);

    expect(getLockState()).toMatchObject({ status: 'locked', promptStatus: 'failed' });
  });
});

describe('the background', () => {
  test('covers the app at once', async () => {
    const { phone, getLockState } = await startWithLock();

    phone.setAppStatus('background');

    expect(getLockState().status).toBe('covered');
  });

  test('does not lock in under two minutes', async () => {
    const { phone, getLockState } = await startWithLock();

    await suspendAndResumeApp(phone, 60_000);

    expect(getLockState().status).toBe('unlocked');
    expect(phone.lock.prompts).toEqual([]);
  });

  test('locks after two minutes without uncovering the app', async () => {
    const { phone, appLock } = await startWithLock();
    phone.lock.answerPrompt = () => false;
    const statuses = new Set();
    appLock.store.subscribe(({ status }) => statuses.add(status));

    await suspendAndResumeApp(phone, TWO_MINUTES_MS);

    expect([...statuses]).toEqual(['covered', 'locked']);
  });

  test('does not unlock a locked app, however short', async () => {
    const { phone, getLockState } = await startWithLock();
    phone.lock.answerPrompt = () => false;
    await suspendAndResumeApp(phone, TWO_MINUTES_MS);

    await suspendAndResumeApp(phone, 1_000);

    expect(getLockState().status).toBe('locked');
  });

  test('counts also while the prompt for the setting is open', async () => {
    const { phone, appLock, getLockState } = await startWithLock();
    phone.lock.answerPrompt = () => suspendAndResumeApp(phone, TWO_MINUTES_MS).then(() => false);

    await appLock.setLockEnabled(false);

    expect(getLockState().status).toBe('locked');
  });
});

describe('the prompt', () => {
  const cases = (['inactive', 'background'] as const).flatMap((appStatus) =>
    ['before', 'after'].flatMap((order) =>
      [true, false].map((result) => ({ appStatus, order, result }))
    )
  );

  test.each(cases)(
    'opens once if it reports $appStatus, then active $order resolving to $result',
    async ({ appStatus, order, result }) => {
      const { phone } = await startWithLock();
      phone.lock.answerPrompt = () => {
        phone.setAppStatus(appStatus);
        phone.advanceClock(TWO_MINUTES_MS);
        if (order === 'before') phone.setAppStatus('active');
        return result;
      };

      const { getLockState } = await relaunchApp(phone);
      if (order === 'after') phone.setAppStatus('active');
      await flushPromises();

      expect(phone.lock.prompts).toHaveLength(1);
      expect(getLockState().status).toBe(result ? 'unlocked' : 'locked');
    }
  );

  test('does not open if the app has returned to the background', async () => {
    const { phone } = await startWithLock();

    const foregrounding = suspendAndResumeApp(phone, TWO_MINUTES_MS);
    phone.setAppStatus('background');
    await foregrounding;

    expect(phone.lock.prompts).toEqual([]);
  });

  test('does not open again while it is open', async () => {
    const { phone } = await startWithLock();
    phone.lock.answerPrompt = () => new Promise(() => undefined);
    const { appLock } = await relaunchApp(phone);

    await appLock.unlockApp();

    expect(phone.lock.prompts).toHaveLength(1);
  });
});

describe('removing the passcode', () => {
  const SIGNED_OUT_STATE = { status: 'signed_out', reason: 'passcode_removed' };

  test('signs out at the next launch', async () => {
    const { phone } = await startWithLock();
    phone.lock.enrolledLevel = 'none';

    const { session } = await relaunchApp(phone);

    expect(session.store.getState()).toEqual(SIGNED_OUT_STATE);
  });

  test('signs out on a return from the background, however short', async () => {
    const { phone, session } = await startWithLock();
    phone.lock.enrolledLevel = 'none';

    await suspendAndResumeApp(phone, 1_000);

    expect(session.store.getState()).toEqual(SIGNED_OUT_STATE);
  });

  test('requires only one new sign-in', async () => {
    const { owner, phone } = await startWithLock();
    phone.lock.enrolledLevel = 'none';
    await signIn(await relaunchApp(phone), owner);

    const { session, getLockState } = await relaunchApp(phone);

    expect(session.store.getState().status).toBe('signed_in');
    expect(getLockState().isEnabled).toBe(false);
  });
});
