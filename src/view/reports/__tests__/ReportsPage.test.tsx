import { router } from 'expo-router';
import {
  act,
  buildAccountDraft,
  buildTransactionDraft,
  createAccount,
  createOffice,
  fakeApi,
  fireEvent,
  http,
  pressButton,
  pressControl,
  recordTransaction,
  refuseRequest,
  renderApp,
  screen,
  setWallClock,
  waitFor,
} from '~test/render';
import { buildActivity, buildSection, buildStatement, buildSummary } from '~test/support/reports';

const STATEMENT = buildStatement([
  buildSection('USD', [{ amountMinor: '9800', commissionMinor: '200', memo: 'Rent' }], '500'),
  buildSection('EUR', [], '4500'),
]);

function buildDay(date, commissionMinor) {
  return { date, currencies: [buildActivity('USD', { commissionMinor })] };
}

const SUMMARY = buildSummary({
  days: [buildDay('2026-03-01', '100'), buildDay('2026-03-09', '300')],
  totals: [
    buildActivity('USD', { commissionMinor: '400', deposits: { count: 2, amountMinor: '20000' } }),
    buildActivity('EUR', { commissionMinor: '700' }),
  ],
  staff: [{ displayName: 'Tala Teller', currencies: [buildActivity('USD')] }],
  positions: [
    { currency: 'USD', owedToCustomersMinor: '900', owedByCustomersMinor: '200', netMinor: '700' },
  ],
});

/** Returns the parameters of the requests that arrive from then on. */
function serveReports(getReport = ({ type }) => (type === 'statement' ? STATEMENT : SUMMARY)) {
  const requests = [];
  fakeApi.addHandlers(
    http.get('/reports', ({ request, response }) => {
      const params = Object.fromEntries(new URL(request.url).searchParams);
      requests.push(params);
      return response(200).json(getReport(params));
    })
  );
  return requests;
}

async function openApp(buildUrl = () => '/reports') {
  setWallClock('2026-03-10T12:00:00Z');
  const owner = await createOffice();
  const account = await createAccount(owner);
  const app = await renderApp({ member: owner, url: buildUrl(account) });
  return { ...app, owner, account };
}

const openStatement = () => openApp(({ id }) => `/reports?accountId=${id}`);
const findRow = (name) => screen.findByRole('row', { name });

describe('options', () => {
  test('a preset requests its dates', async () => {
    const requests = serveReports();
    await openApp();

    await pressControl('radio', 'Last month');

    const expected = { type: 'daily_summary', startDate: '2026-02-01', endDate: '2026-02-28' };
    await waitFor(() => expect(requests.at(-1)).toEqual(expected));
  });

  test('a statement asks for an account, then loads it', async () => {
    const requests = serveReports();
    const { account } = await openApp();

    await pressControl('tab', 'Statement');
    expect(await screen.findByText('Whose statement?')).toBeOnTheScreen();
    await pressButton('Account');
    await pressControl('radio', 'Amal Haddad');

    await findRow('Closing balance');
    expect(requests.at(-1)).toMatchObject({ type: 'statement', accountId: account.id });
  });

  test('a link replaces the options of the mounted tab', async () => {
    const requests = serveReports();
    const { account } = await openStatement();
    await pressControl('tab', 'Daily summary');
    await pressControl('tab', 'Accounts');

    act(() => router.navigate(`/reports?accountId=${account.id}`));

    await findRow('Closing balance');
    expect(requests.at(-1)).toMatchObject({ type: 'statement', accountId: account.id });
  });
});

describe('preview', () => {
  test('an entry shows its effect, balance, commission and memo', async () => {
    serveReports();
    await openStatement();

    expect(await findRow('Deposit')).toHaveTextContent(
      /\+98\.00 USD.*Balance .103\.00.*Commission .2\.00.*Rent/
    );
  });

  test('a currency without movement shows its balance', async () => {
    serveReports();
    await openStatement();

    await pressControl('radio', 'EUR');

    expect(await findRow('Closing balance')).toHaveTextContent(/45\.00 EUR/);
  });

  test('a summary shows turnover, debts and staff', async () => {
    serveReports();
    await openApp();

    expect(await findRow('Deposits (2)')).toHaveTextContent(/200\.00 USD/);
    expect(await findRow('Customers owe office')).toHaveTextContent(/2\.00 USD/);
    expect(screen.getByText('Tala Teller')).toBeOnTheScreen();
  });

  test('the chart names the best day until another is touched', async () => {
    serveReports();
    await openApp();
    expect(await findRow('Best day: 9 Mar 2026')).toHaveTextContent(/3\.00 USD/);

    const chart = screen.getByRole('img', { name: 'Commission per day in USD' });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } });

    expect(await findRow('1 Mar 2026')).toHaveTextContent(/1\.00 USD/);
  });

  test('says that unsynced items are not included', async () => {
    serveReports();
    const { phone, account, getMemberServices } = await openStatement();
    phone.network.holdRequests({ route: 'POST /transactions' });

    await act(() => getMemberServices().outbox.enqueueItem(buildTransactionDraft(account)));

    expect(await screen.findByText(/1 unsynced item .* isn’t included/)).toBeOnTheScreen();
  });

  test('a customer who is still in the outbox has no statement yet', async () => {
    serveReports();
    const { phone, getMemberServices } = await openStatement();
    phone.network.holdRequests({ route: 'POST /accounts' });
    await act(() => getMemberServices().outbox.enqueueItem(buildAccountDraft({ name: 'Noor' })));

    await pressButton('Account');
    await pressControl('radio', 'Noor');

    expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
  });

  test('a statement over the limit advises a shorter period', async () => {
    serveReports(() => refuseRequest('invalid_request', 'endDate'));
    await openStatement();

    expect(await screen.findByText(/20,000 entries\. Choose a shorter period/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  });

  test('a failed load can be retried', async () => {
    serveReports(() => refuseRequest('unavailable'));
    await openStatement();
    await screen.findByText(/server is unavailable/);
    serveReports();

    await pressButton('Retry');

    expect(await findRow('Closing balance')).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  test('an empty range is exported with "No transactions"', async () => {
    serveReports(() => buildSummary());
    const { phone } = await openApp();
    await screen.findByText('No transactions');

    await pressButton('Export PDF');

    await waitFor(() => expect(phone.documents.sharedFiles).toHaveLength(1));
    expect(phone.documents.sharedFiles[0].content).toContain('No transactions');
  });

  test('waits, with progress, for a transaction that the preview is still fetching', async () => {
    serveReports();
    const { phone, owner, account } = await openStatement();
    await findRow('Closing balance');
    serveReports(() => buildStatement([buildSection('USD', [{ memo: 'Latest' }])]));
    const releaseRequests = phone.network.holdRequests({ route: 'GET /reports' });
    const countRequests = () => phone.network.getRequests('GET /reports').length;
    const initialCount = countRequests();
    await recordTransaction(owner, buildTransactionDraft(account).request);
    await waitFor(() => expect(countRequests()).toBeGreaterThan(initialCount));

    await pressButton('Export PDF');
    await screen.findByRole('progressbar', { name: 'Preparing the report…' });
    releaseRequests();

    await waitFor(() => expect(phone.documents.sharedFiles).toHaveLength(1));
    expect(phone.documents.sharedFiles[0].content).toContain('Latest');
  });

  test('a failure to print is shown', async () => {
    serveReports();
    const { phone } = await openStatement();
    jest.spyOn(phone.documents.adapter, 'printToPdf').mockRejectedValue(new Error('Out of memory'));

    await pressButton('Export PDF');

    expect(await screen.findByRole('alert', { name: /Something went wrong/ })).toBeOnTheScreen();
  });
});
