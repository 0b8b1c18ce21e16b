import {
  addTeller,
  buildTransactionDraft,
  createAccount,
  createFakePhone,
  createOffice,
  fillField,
  getServerBalances,
  pressButton,
  recordTransaction,
  renderApp,
  screen,
} from '~test/render';

let owner;
let teller;
let account;
beforeEach(async () => {
  owner = await createOffice();
  teller = await addTeller(owner);
  account = await createAccount(owner, { balances: { USD: 10_000 } });
});

async function requestApproval() {
  const { request } = buildTransactionDraft(account, { type: 'withdrawal', amountMinor: 40_000 });
  return (await teller.api.post('/approval-requests', request)).data;
}

const openApprovals = (options) => renderApp({ member: owner, url: '/approvals', ...options });

async function openDecisionSheet(action) {
  await requestApproval();
  const app = await openApprovals();
  await pressButton(action);
  await screen.findByText(`${action} this request?`);
  return app;
}

describe('the owner', () => {
  test('sees a new request live, with the balance before and after', async () => {
    await openApprovals();
    await screen.findByText('No requests yet');
    await requestApproval();

    expect(await screen.findByRole('row', { name: /Balance before/ })).toHaveTextContent(
      /100\.00 USD/
    );
    expect(screen.getByRole('row', { name: /Balance after/ })).toHaveTextContent(/-300\.00 USD/);
  });

  test('sees the preview follow a later deposit', async () => {
    await requestApproval();
    await openApprovals();
    await recordTransaction(owner, buildTransactionDraft(account, { amountMinor: 5_000 }).request);

    expect(await screen.findByText('-250.00 USD')).toBeOnTheScreen();
  });

  test('is told of a new request on another screen', async () => {
    await renderApp({ member: owner, url: '/rates' });
    await screen.findByRole('button', { name: 'Save' });
    await requestApproval();

    expect(await screen.findByText(/Tala Teller. needs your approval/)).toBeOnTheScreen();
  });

  test('approves a request, which posts it', async () => {
    await openDecisionSheet('Approve');
    await pressButton('Approve');

    expect(await screen.findByText(/Approved by .Omar Owner/)).toBeOnTheScreen();
    expect(await getServerBalances(owner, account.id)).toEqual({ USD: -30_000 });
  });

  test('sees why an approval was refused', async () => {
    await openDecisionSheet('Approve');
    await owner.api.delete(`/accounts/${account.id}`);
    await pressButton('Approve');

    expect(await screen.findByText(/This account is archived/)).toBeOnTheScreen();
  });

  test('declines with a reason, which changes no balance', async () => {
    await openDecisionSheet('Decline');
    await fillField('Reason', 'No credit this month');
    await pressButton('Decline');

    expect(await screen.findByText('No credit this month')).toBeOnTheScreen();
    expect(await getServerBalances(owner, account.id)).toEqual({ USD: 10_000 });
  });

  test('cannot decline without a reason', async () => {
    await openDecisionSheet('Decline');
    await pressButton('Decline');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('is warned that the list may be stale offline', async () => {
    await requestApproval();
    const { phone } = await openApprovals();
    await screen.findByText('-300.00 USD');
    phone.network.setConnected(false);

    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
  });

  test('can retry a failed load', async () => {
    const phone = createFakePhone();
    const stopFault = phone.network.failRequests('internal_error', { route: /approval/ });
    await openApprovals({ phone });
    await screen.findByText('Couldn’t load this');
    stopFault();
    await pressButton('Retry');

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });
});

describe('the author', () => {
  const declineRequest = ({ id }) =>
    owner.api.post(`/approval-requests/${id}/decline`, { reason: 'No credit this month' });

  test('sees their request without the decision buttons', async () => {
    await requestApproval();
    await openApprovals({ member: teller });

    expect(await screen.findByText('-400.00 USD')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  });

  test('is interrupted by an approval on any screen', async () => {
    const { id } = await requestApproval();
    await renderApp({ member: teller, url: '/sync' });
    await owner.api.post(`/approval-requests/${id}/approve`);

    expect(await screen.findByText('Your request was approved')).toBeOnTheScreen();
  });

  test('sees a decline with its reason after a restart, even days later', async () => {
    const approval = await requestApproval();
    const app = await renderApp({ member: teller });
    await declineRequest(approval);
    await screen.findByText('Your request was declined');
    app.phone.advanceClock(3 * 86_400_000);
    await app.restartApp();

    expect(await screen.findByText('No credit this month')).toBeOnTheScreen();
  });

  test('is not shown an acknowledged outcome again', async () => {
    await declineRequest(await requestApproval());
    const app = await renderApp({ member: teller });
    await pressButton('Got it');
    await app.restartApp();
    await owner.api.post(`/approval-requests/${(await requestApproval()).id}/approve`);

    expect(await screen.findByText('Your request was approved')).toBeOnTheScreen();
    expect(screen.queryByText('No credit this month')).not.toBeOnTheScreen();
  });
});
