import {
  addTeller,
  buildAccountDraft,
  buildTransactionDraft,
  createAccount,
  createOffice,
  pressButton,
  renderApp,
  screen,
} from '~test/render';

const OWNER_LINKS = [
  ['Buy and sell rates', '/pair-rates'],
  ['Rates for totals', '/rates'],
  ['Default commissions', '/settings/commissions'],
  ['Name and time zone', '/settings/business'],
  ['Currencies', '/settings/currencies'],
  ['Staff', '/settings/staff'],
  ['Signed-in phones', '/settings/phones'],
  ['Import customers', '/import'],
  ['Export to Excel', '/export'],
] as const;

const MEMBER_LINKS = [
  ['Sync', '/sync'],
  ['Approval requests', '/approvals'],
  ['Change password', '/settings/password'],
] as const;

test.each([...OWNER_LINKS, ...MEMBER_LINKS])('%s opens %s', async (label, pathname) => {
  const app = await renderApp({ member: await createOffice(), url: '/settings' });

  await pressButton(label);

  expect(app.getPathname()).toBe(pathname);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('staff see only what they may change', async () => {
  await renderApp({ member: await addTeller(await createOffice()), url: '/settings' });

  for (const [label] of MEMBER_LINKS) expect(screen.getByText(label)).toBeOnTheScreen();
  for (const [label] of OWNER_LINKS) expect(screen.queryByText(label)).not.toBeOnTheScreen();
});

test.each([...OWNER_LINKS.map(([, url]) => url), '/settings/staff/1', '/statement'])(
  'a deep link to %s leads staff to the tabs',
  async (url) => {
    await renderApp({ member: await addTeller(await createOffice()), url });

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  }
);

test('the app version is shown', async () => {
  await renderApp({ member: await createOffice(), url: '/settings' });

  expect(screen.getByText('Mizan 1.2.3')).toBeOnTheScreen();
});

test('signing out asks first, then opens the sign-in screen', async () => {
  await renderApp({ member: await createOffice(), url: '/settings' });

  await pressButton('Sign out');
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('signing out warns with the count of unsent entries', async () => {
  const app = await renderApp({ member: await createOffice(), url: '/settings' });
  app.phone.network.setConnected(false);
  const { outbox } = app.getMemberServices();
  await outbox.enqueueItem(buildAccountDraft({ name: 'Amal' }));
  await outbox.enqueueItem(buildAccountDraft({ name: 'Dana' }));

  await pressButton('Sign out');

  expect(await screen.findByText('2 entries haven’t been sent')).toBeOnTheScreen();
});

test('signing out counts unsent photos too', async () => {
  const owner = await createOffice();
  const draft = buildTransactionDraft(await createAccount(owner));
  const { phone, getMemberServices } = await renderApp({ member: owner, url: '/settings' });
  phone.network.setConnected(false);
  const { outbox, photoQueue } = getMemberServices();
  await outbox.enqueueItem(draft);
  await photoQueue.enqueuePhotos(draft.request.clientId, phone.photoPicker.createPhotos(2));

  await pressButton('Sign out');

  expect(await screen.findByText(/2 photos haven’t been sent/)).toBeOnTheScreen();
});
