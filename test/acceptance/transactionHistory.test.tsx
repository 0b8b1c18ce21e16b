import { SAMPLE_JPEG } from '~test/fakePhone/FakePhotoPicker';
import {
  buildTransactionDraft,
  createAccount,
  createOffice,
  fillField,
  getServerBalances,
  pressButton,
  pressControl,
  recordTransaction,
  renderApp,
  screen,
  waitFor,
} from '~test/render';
import type { DraftFields } from '~test/support/drafts';

/** A deposit, an exchange and a transfer leave Amal Haddad with 37.00 USD and 45.00 EUR. */
async function renderHistory() {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const toAccount = await createAccount(owner, { name: 'Dana Levi' });
  const recordFields = (fields: DraftFields) =>
    recordTransaction(owner, buildTransactionDraft(account, fields).request);

  const deposit = await recordFields({ commissionType: 'percent', commissionValue: '2' });
  await recordFields({
    type: 'exchange',
    amountMinor: 5_000,
    toCurrency: 'EUR',
    rate: '0.9',
    commissionType: 'fixed',
    commissionValue: '1.00',
  });
  await recordFields({ toAccount, amountMinor: 1_000 });

  const { phone } = await renderApp({ member: owner, url: '/transactions' });
  await screen.findByText('+98.00 USD');
  return { owner, account, deposit, phone };
}

test('check 8: a void reverses the balance and strikes the transaction through', async () => {
  const { owner, account } = await renderHistory();

  await pressButton(/\+98\.00 USD/);
  await pressButton('Void');
  await fillField('Reason', 'Counterfeit notes');
  await pressButton('Void and allow negative balance');
  await pressButton('Amal Haddad');

  expect(await screen.findByText('-61.00 USD')).toBeOnTheScreen();
  expect((await screen.findByText('+98.00 USD')).props.className).toContain('line-through');
  expect(await getServerBalances(owner, account.id)).toEqual({ USD: -6_100, EUR: 4_500 });
});

test('the type filter lists only exchanges', async () => {
  await renderHistory();

  await pressButton('Type');
  await pressControl('radio', 'Exchange');

  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  const [row, ...otherRows] = screen.getAllByRole('button', { name: /Amal Haddad/ });
  expect(row).toHaveTextContent(/-51\.00 USD.*Exchange.*\+45\.00 EUR/);
  expect(otherRows).toHaveLength(0);
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a photo is stored once although the response to its upload is lost', async () => {
  const { owner, deposit, phone } = await renderHistory();
  phone.network.failRequests('drop_response', { route: /^POST .*photos$/, count: 1 });

  await pressButton(/\+98\.00 USD/);
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Photo 1' });
  await waitFor(() => expect([...phone.storage.values.keys()].join()).not.toContain('photos/'));

  const { photoIds } = (await owner.api.get(`/transactions/${deposit.id}`)).data;
  expect(photoIds).toHaveLength(1);
});

test.each([
  ['a PNG named .jpg', Buffer.from('89504e470d0a1a0a', 'hex'), /This photo couldn’t be read/],
  ['a truncated JPEG', SAMPLE_JPEG.subarray(0, -8), /This photo couldn’t be read/],
  ['an oversized file', Buffer.alloc(5 * 2 ** 20 + 1), /too large to send/],
])('%s gets a clear error', async (_, photoContent, expectedMessage) => {
  const { phone } = await renderHistory();
  phone.photoPicker.photoContent = photoContent;

  await pressButton(/\+98\.00 USD/);
  await pressButton('Library');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
