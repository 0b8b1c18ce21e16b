import {
  createAccount,
  createOffice,
  pressButton,
  pressControl,
  recordTransaction,
  renderApp,
  screen,
  waitFor,
} from '~test/render';

test('check 10: the type filter lists only exchanges, and a PDF report for an account is shared', async () => {
  const owner = await createOffice();
  const account = await createAccount(owner, { note: 'Pays late', balances: { USD: 9_800 } });
  await createAccount(owner, { name: 'Bilal Nasser', balances: { USD: -700 } });
  await recordTransaction(owner, {
    type: 'exchange',
    accountId: account.id,
    currency: 'USD',
    amountMinor: 5_000,
    toCurrency: 'EUR',
    rate: '0.9',
    commissionType: 'fixed',
    commissionValue: '1.00',
  });
  const { phone } = await renderApp({ member: owner, url: '/transactions' });
  const getRows = () => screen.getAllByRole('button', { name: /Amal Haddad|Bilal Nasser/ });
  await waitFor(() => expect(getRows()).toHaveLength(3));

  await pressButton('Type');
  await pressControl('radio', 'Exchange');

  await waitFor(() => expect(getRows()).toHaveLength(1));
  expect(getRows()[0]).toHaveTextContent(/Exchange/);

  await pressButton('Account');
  await pressControl('radio', 'Amal Haddad');
  await pressButton('Export');
  await pressButton('PDF report');
  expect(await screen.findByRole('row', { name: 'Closing balance' })).toHaveTextContent(
    /47\.00 USD/
  );
  await pressButton('Export PDF');

  await waitFor(() => expect(phone.documents.sharedFiles).toHaveLength(1));
  const [{ name, mimeType, content }] = phone.documents.sharedFiles;
  expect(mimeType).toBe('application/pdf');
  expect(name).toMatch(/^Statement - Amal Haddad - .+\.pdf$/);
  expect(content).toContain('50.00 USD → 45.00 EUR');
  expect(content).not.toMatch(/Pays late|Bilal/);
});
