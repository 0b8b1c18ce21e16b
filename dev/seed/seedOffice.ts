import {
  addTeller,
  createAccount,
  createOffice,
  type Member,
  recordTransaction,
} from '../backend/office';
import type { ServerInfo } from '../backend/server';
import { OWNER_LOGIN, TELLER_LOGIN } from '../testLogins';
import { CUSTOMERS, OVERDRAWN_CUSTOMER } from './customers';
import { type ActiveAccount, planTransactions } from './planTransactions';
import { PAIR_RATES, RATE_SNAPSHOT } from './rates';

const BUSINESS = {
  name: 'Old City Exchange',
  mainCurrency: 'USD',
  currencies: ['USD', 'EUR', 'ILS', 'JOD'],
  timeZone: 'Asia/Jerusalem',
};

async function createAccounts(owner: Member): Promise<ActiveAccount[]> {
  const activeAccounts = [];
  for (const { currencies, memos = [], ...fields } of CUSTOMERS) {
    const { id } = await createAccount(owner, fields);
    if (currencies) activeAccounts.push({ id, currencies, memos });
  }
  return activeAccounts;
}

/** The teller mistypes a deposit, and the owner voids it and later confirms an overdraft. */
async function recordVoidAndOverdraft(owner: Member, teller: Member): Promise<void> {
  const account = await createAccount(teller, OVERDRAWN_CUSTOMER);
  const fields = { type: 'deposit', accountId: account.id, currency: 'ILS' } as const;

  const mistypedDeposit = await recordTransaction(teller, { ...fields, amountMinor: 12_000_00 });
  await owner.api.post(`/transactions/${mistypedDeposit.id}/void`, {
    reason: 'Typed 12,000 instead of 1,200',
  });
  await recordTransaction(teller, { ...fields, amountMinor: 1_200_00 });
  await recordTransaction(owner, {
    ...fields,
    type: 'withdrawal',
    amountMinor: 2_650_00,
    memo: 'سلفة حتى نهاية الشهر',
    confirmNegativeBalance: true,
  });
}

export async function seedOffice(server: ServerInfo): Promise<void> {
  const owner = await createOffice(server, BUSINESS, OWNER_LOGIN);
  const teller = await addTeller(server, owner, TELLER_LOGIN);

  const transactions = planTransactions(await createAccounts(owner));
  for (const [index, fields] of transactions.entries()) {
    await recordTransaction(index % 3 === 0 ? owner : teller, fields);
  }
  await recordVoidAndOverdraft(owner, teller);

  await owner.api.put('/rates', RATE_SNAPSHOT);
  await owner.api.put('/pair-rates', { items: PAIR_RATES });
}
