import {
  createAccount,
  createFakePhone,
  createOffice,
  createOwner,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '~test/render';

test('check 1: on a fresh install the owner signs in, sets up USD and EUR, and has no customers', async () => {
  const owner = await createOwner();
  await renderApp({ phone: createFakePhone({ currencyCode: 'JOD', timeZone: 'Asia/Amman' }) });

  await fillField('Email', owner.email);
  await fillField('Password', owner.password);
  await pressButton('Sign in');
  await fillField('Business name', 'Petra Exchange');
  await pressButton('Main currency');
  await pressControl('radio', 'USD');
  await pressButton('Remove JOD');
  await pressButton('Create business');

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  const { data: me } = await owner.api.get('/me');
  expect(me.business).toMatchObject({ mainCurrency: 'USD', currencies: ['USD', 'EUR'] });
  expect(me.staffMember.role).toBe('owner');
});

test('check 11: switching to Arabic makes the layout right-to-left and every label Arabic', async () => {
  const owner = await createOffice({ name: 'صرافة البتراء', timeZone: 'Asia/Amman' });
  const app = await renderApp({ member: owner, url: '/settings' });

  await pressButton('Language');
  await pressControl('radio', 'العربية');
  expect(app.phone.layoutDirection).toBe('rtl');
  // A phone reloads the app when its layout direction changes.
  await app.restartApp('/settings');

  expect(await screen.findByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
  const englishTexts = screen.getAllByText(/^[^\p{Script=Arabic}]*[a-z][^\p{Script=Arabic}]*$/u);
  expect(englishTexts.map(({ props }) => props.children)).toEqual([owner.displayName, owner.email]);
});

test('check 12: without biometrics, a passcode prompt unlocks the relaunched app', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const phone = createFakePhone();
  phone.lock.enrolledLevel = 'passcode';
  const app = await renderApp({ member: owner, phone, url: '/settings' });
  await pressControl('switch', 'App lock');
  await screen.findByRole('switch', { checked: true });

  let resolvePrompt;
  phone.lock.answerPrompt = () => new Promise((resolve) => (resolvePrompt = resolve));
  await app.restartApp();

  expect(screen.getByText('Mizan is locked')).toBeOnTheScreen();
  expect(screen.queryByText(account.name)).not.toBeOnTheScreen();
  expect(phone.lock.prompts.at(-1)).toEqual({ message: 'Unlock Mizan', level: 'passcode' });

  resolvePrompt(true);

  expect(await screen.findByText(account.name)).toBeOnTheScreen();
});
