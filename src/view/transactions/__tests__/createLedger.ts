import type { ApiSchemas } from '~/shared/api';
import { createAccount, createOffice, recordTransaction } from '~test/support';

/** Creates an office whose one transaction is a deposit of 100.00 USD, less 2%, for Amal Haddad. */
export async function createLedger(fields: Partial<ApiSchemas['NewTransaction']> = {}) {
  const owner = await createOffice();
  const account = await createAccount(owner);
  const deposit = await recordTransaction(owner, {
    type: 'deposit',
    accountId: account.id,
    currency: 'USD',
    amountMinor: 10_000,
    commissionType: 'percent',
    commissionValue: '2',
    ...fields,
  });
  return { owner, account, deposit, url: `/transactions/${deposit.id}` };
}
