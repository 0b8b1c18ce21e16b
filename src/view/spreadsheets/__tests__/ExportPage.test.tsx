import {
  act,
  buildAccountDraft,
  createFakePhone,
  createOffice,
  fakeApi,
  flushPromises,
  http,
  pressButton,
  pressControl,
  renderApp,
  screen,
  setWallClock,
  waitFor,
} from '~test/render';

/** Each exported file holds the query string that requested it. */
async function openApp({ url = '/export', language = 'en' } = {}) {
  setWallClock('2026-03-10T12:00:00Z');
  const echoQuery = ({ request }) => new Response(new URL(request.url).search);
  fakeApi.addHandlers(
    http.get('/exports/balances', echoQuery),
    http.get('/exports/transactions', echoQuery)
  );
  return renderApp({ member: await createOffice(), url, phone: createFakePhone({ language }) });
}

async function exportFile({ documents }, buttonName = 'Export Excel file') {
  await pressButton(buttonName);
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  return documents.sharedFiles[0];
}

test('balances are shared as an Excel file named by business and date', async () => {
  const { phone } = await openApp();

  await pressButton('All balances');

  expect(await exportFile(phone)).toMatchObject({
    name: 'Balances - Test Exchange - 2026-03-10.xlsx',
    mimeType: expect.stringContaining('spreadsheetml'),
  });
});

test('the headings follow the interface language', async () => {
  const { phone } = await openApp({ language: 'he' });

  await pressButton('כל העסקאות');

  expect((await exportFile(phone, 'ייצוא קובץ Excel')).content).toBe('?language=he');
});

test('transactions can be limited to a date range', async () => {
  const { phone } = await openApp();

  await pressButton('Transactions between two dates');
  await pressButton('Last month');

  expect((await exportFile(phone)).content).toContain('startDate=2026-02-01&endDate=2026-02-28');
});

test('the Transactions tab exports under its filters', async () => {
  const { phone } = await openApp({ url: '/transactions' });
  await pressButton('Type');
  await pressControl('radio', 'Exchange');

  await pressButton('Export');
  await pressButton('Excel file');

  expect((await exportFile(phone)).content).toBe('?type=exchange&language=en');
});

test('the sheet says that unsynced items are not included', async () => {
  const { phone, getMemberServices } = await openApp();
  phone.network.holdRequests({ route: 'POST /accounts' });
  await act(() => getMemberServices().outbox.enqueueItem(buildAccountDraft()));

  await pressButton('All balances');

  expect(await screen.findByText(/haven’t synced aren’t included/)).toBeOnTheScreen();
});

test('closing the sheet during an export shares nothing', async () => {
  const { phone } = await openApp();
  const releaseRequests = phone.network.holdRequests({ route: 'GET /exports/balances' });
  await pressButton('All balances');
  await pressButton('Export Excel file');
  await screen.findByRole('progressbar', { name: 'Preparing the file…' });

  await pressButton('Close');
  releaseRequests();
  await waitFor(() => expect([...phone.storage.files.keys()].join()).toContain('.xlsx'));
  await flushPromises();

  expect(phone.documents.sharedFiles).toEqual([]);
});

test.each([
  ['drop_request', /Can’t reach the server/],
  ['captive_portal', /sign-in page/],
])('the fault %s shows its cause and shares nothing', async (fault, expectedMessage) => {
  const { phone } = await openApp();
  await pressButton('All balances');
  phone.network.failRequests(fault);

  await pressButton('Export Excel file');

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  expect(phone.documents.sharedFiles).toEqual([]);
});
