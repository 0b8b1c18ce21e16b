import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import {
  act,
  addTeller,
  buildTransactionDraft,
  createAccount,
  createOffice,
  pressButton,
  pressControl,
  recordTransaction,
  renderApp,
  screen,
  setWallClock,
  waitFor,
} from '~test/render';

async function createCustomer() {
  setWallClock('2026-06-30T21:30:00Z');
  const owner = await createOffice({ timeZone: 'Asia/Jerusalem' });
  const account = await createAccount(owner, { note: 'Pays late', balances: { USD: 50_000 } });
  return { owner, account };
}

async function openSavedReceipt(fields, customer) {
  const { owner, account } = customer ?? (await createCustomer());
  const { request } = buildTransactionDraft(account, fields);
  await recordTransaction(owner, request);
  const url = `/receipts/${request.clientId}`;
  return { ...(await renderApp({ member: owner, url })), url };
}

async function openOfflineReceipt(fields, kind = 'transaction') {
  const { owner, account } = await createCustomer();
  const app = await renderApp({ member: await addTeller(owner) });
  const draft = { ...buildTransactionDraft(account, fields), kind };
  await act(async () => {
    app.phone.network.setConnected(false);
    await app.getMemberServices().outbox.enqueueItem(draft);
    router.push(`/receipts/${draft.request.clientId}`);
  });
  return app;
}

async function shareReceipt({ phone: { documents } }) {
  await pressButton('Share text');
  await pressButton('Share PDF');
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  const text = documents.sharedTexts[0].replace(/[\u200E\u2066-\u2069]/g, '');
  return { text, pdf: documents.sharedFiles[0] };
}

test('the text names the office, number, time, staff member, amounts, rate and commission', async () => {
  const exchange = { type: 'exchange', amountMinor: 5_000, toCurrency: 'EUR', rate: '0.9' };
  const app = await openSavedReceipt({
    ...exchange,
    commissionType: 'percent',
    commissionValue: '2',
  });

  expect((await shareReceipt(app)).text.split(/\n+/)).toEqual([
    'Test Exchange',
    'Exchange receipt',
    'Number: #2',
    'Time: 1 Jul 2026, 00:30',
    'Customer: Amal Haddad',
    'Recorded by: Omar Owner',
    'Amount: 50.00 USD',
    'Rate: 1 USD = 0.9 EUR',
    'Commission (2%): 1.00 USD',
    'Taken from the account: 51.00 USD',
    'Added to the account: 45.00 EUR',
  ]);
});

test('a transfer names the receiver and the amount received', async () => {
  const customer = await createCustomer();
  const toAccount = await createAccount(customer.owner, { name: 'Bilal Nasser' });

  const { text } = await shareReceipt(await openSavedReceipt({ toAccount }, customer));

  expect(text).toMatch(/Receiver: Bilal Nasser.*Sent to the receiver: 100\.00 USD/s);
});

test('the PDF is named by number, customer and date', async () => {
  const { pdf } = await shareReceipt(await openSavedReceipt());

  expect(pdf.name).toBe('Receipt - 2 - Amal Haddad - 2026-07-01.pdf');
});

test('a memo of <img src=x> stays text in the PDF', async () => {
  const { pdf } = await shareReceipt(await openSavedReceipt({ memo: '<img src=x>' }));

  expect(pdf.content).toContain('&#60;img src=x&#62;');
});

test('neither format holds the private note of the account', async () => {
  const { text, pdf } = await shareReceipt(await openSavedReceipt());

  expect(text + pdf.content).not.toContain('Pays late');
});

test('the chosen language applies to the receipt and not to the interface', async () => {
  const app = await openSavedReceipt();

  await pressControl('tab', 'العربية');
  await screen.findByText('إيصال إيداع');
  const { text, pdf } = await shareReceipt(app);

  expect(text).toMatch(/^\u200FTest Exchange\nإيصال إيداع/);
  expect(pdf.content).toContain('<html lang="ar" dir="rtl">');
});

test('the language chosen for a customer is remembered', async () => {
  const app = await openSavedReceipt();
  await pressControl('tab', 'עברית');

  await app.restartApp(app.url);

  expect(await screen.findByText('קבלה על הפקדה')).toBeOnTheScreen();
});

test('offline, both formats say that the transaction is pending', async () => {
  const { text, pdf } = await shareReceipt(await openOfflineReceipt());

  expect(text).toContain('Pending: This transaction isn’t final yet.');
  expect(pdf.content).toContain('This transaction isn’t final yet.');
});

test('a pending receipt gains its number once it is saved', async () => {
  const { phone } = await openOfflineReceipt();
  await screen.findByText('Pending');

  act(() => phone.network.setConnected(true));

  expect(await screen.findByRole('row', { name: 'Number' })).toHaveTextContent(/#2/);
  expect(screen.queryByText('Pending')).toBeNull();
});

test('a refused transaction says that it was not saved', async () => {
  const app = await openOfflineReceipt({ type: 'withdrawal', amountMinor: 90_000 });

  act(() => app.phone.network.setConnected(true));

  expect(
    await screen.findByText(/wasn’t recorded .* isn’t valid/, { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

test('an approval request says that it has no effect yet', async () => {
  const app = await openOfflineReceipt({ type: 'withdrawal' }, 'approval_request');

  expect((await shareReceipt(app)).text).toContain('Waiting for approval');
});

test('a voided transaction says so in both formats', async () => {
  const { owner } = await createCustomer();
  const [{ id, clientId }] = (await owner.api.get('/transactions')).data.items;
  await owner.api.post(`/transactions/${id}/void`, { reason: 'Typo' });

  const { text, pdf } = await shareReceipt(
    await renderApp({ member: owner, url: `/receipts/${clientId}` })
  );

  expect(text).toContain('was voided on 1 Jul 2026, 00:30');
  expect(pdf.content).toContain('was voided on 1 Jul 2026, 00:30');
});

test('an unknown transaction shows an error', async () => {
  await renderApp({ member: await createOffice(), url: `/receipts/${randomUUID()}` });

  expect(await screen.findByText('This record couldn’t be found.')).toBeOnTheScreen();
});
