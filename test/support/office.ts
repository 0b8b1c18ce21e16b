import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { type ApiQuery, type ApiSchemas, createHttpClient } from '~/shared/api';
import * as officeApi from '../../dev/backend/office';
import { getBackend } from './backend';
import { registerTransport } from './transport';

export { recordTransaction } from '../../dev/backend/office';

export interface Member extends officeApi.Member {
  staffId: string;
}

/** Minor units by currency code. */
type Balances = Record<string, number>;

const backendUrl = registerTransport((request) => getBackend().sendRequest(request));

/** Creates a client that reaches the backend whatever the state of any phone's network. */
export function createPublicApi(): AxiosInstance {
  return createHttpClient(backendUrl);
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function inviteOwner(email: string): Promise<string> {
  return getBackend().inviteOwner(email);
}

export function readMailedCode(email: string): Promise<string> {
  return getBackend().readMailedCode(email);
}

async function acceptInvitation(
  oneTimeCode: string,
  { email, displayName }: Pick<Member, 'email' | 'displayName'>
): Promise<officeApi.Member> {
  const api = createPublicApi();
  const password = 'test-password';
  const response = await api.post('/auth/accept-invite', { oneTimeCode, displayName, password });
  api.defaults.headers.Authorization = `Bearer ${response.data.accessToken}`;
  return { email, password, displayName, tokens: response.data, api };
}

/** Creates an owner who has accepted the invitation but has no business yet. */
export async function createOwner(): Promise<officeApi.Member> {
  const email = createUniqueEmail();
  return acceptInvitation(await inviteOwner(email), { email, displayName: 'Omar Owner' });
}

/** Creates a business and returns its owner. */
export async function createOffice(
  business: Partial<ApiSchemas['NewBusiness']> = {}
): Promise<Member> {
  const owner = await createOwner();
  const defaults = { mainCurrency: 'USD', currencies: ['USD', 'EUR'], timeZone: 'UTC' };
  await owner.api.post('/business', { name: 'Test Exchange', ...defaults, ...business });
  const { data: me } = await owner.api.get('/me');
  return { ...owner, staffId: me.staffMember.id };
}

export async function addTeller(
  owner: Member,
  { displayName = 'Tala Teller', canVoid = false } = {}
): Promise<Member> {
  const email = createUniqueEmail();
  const { data: invited } = await owner.api.post('/staff', { email });
  const teller = await acceptInvitation(await readMailedCode(email), { email, displayName });
  if (canVoid) await owner.api.patch(`/staff/${invited.id}`, { canVoid });
  return { ...teller, staffId: invited.id };
}

/** Each of `balances` is recorded as a deposit, or as a withdrawal if it is negative. */
export async function createAccount(
  member: Member,
  { balances = {}, ...fields }: Partial<officeApi.AccountFields> & { balances?: Balances } = {}
): Promise<ApiSchemas['Account']> {
  const { id } = await officeApi.createAccount(member, { name: 'Amal Haddad', ...fields });
  for (const [currency, balanceMinor] of Object.entries(balances)) {
    await officeApi.recordTransaction(member, {
      type: balanceMinor > 0 ? 'deposit' : 'withdrawal',
      accountId: id,
      currency,
      amountMinor: Math.abs(balanceMinor),
      confirmNegativeBalance: true,
    });
  }
  return (await member.api.get(`/accounts/${id}`)).data;
}

export async function getServerBalances(member: Member, accountId: string): Promise<Balances> {
  const { data } = await member.api.get<ApiSchemas['Account']>(`/accounts/${accountId}`);
  return Object.fromEntries(data.balances.map((item) => [item.currency, item.amountMinor]));
}

/** Returns up to 1,000 transactions, newest first. */
export async function getServerTransactions(
  member: Member,
  filters: ApiQuery<'/transactions'> = {}
): Promise<ApiSchemas['Transaction'][]> {
  const { data } = await member.api.get('/transactions', { params: { limit: 1_000, ...filters } });
  return data.items;
}
