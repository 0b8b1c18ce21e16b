import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import type { components } from '../../src/shared/api/schema';
import { inviteOwner, readMailedCode } from './oneTimeCodes';
import type { ServerInfo } from './server';

type Schemas = components['schemas'];

interface Login {
  email: string;
  password: string;
  displayName: string;
}

/** A signed-in staff member. `api` sends their access token. */
export interface Member extends Login {
  tokens: Schemas['TokenPair'];
  api: AxiosInstance;
}

export type AccountFields = Omit<Schemas['NewAccount'], 'id'>;

export type TransactionFields = Partial<Schemas['NewTransaction']> &
  Pick<Schemas['NewTransaction'], 'type' | 'accountId' | 'currency' | 'amountMinor'>;

function createUniqueLogin(displayName: string): Login {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID(), displayName };
}

function createApiClient(server: ServerInfo): AxiosInstance {
  const api = axios.create({ baseURL: server.apiUrl, proxy: false });
  api.interceptors.response.use(undefined, ({ config, message, response }: AxiosError) => {
    const body = JSON.stringify(response?.data ?? null);
    throw new Error(`${config?.method?.toUpperCase()} ${config?.url}: ${message}, body ${body}`);
  });
  return api;
}

async function acceptInvitation(
  server: ServerInfo,
  oneTimeCode: string,
  login: Login
): Promise<Member> {
  const api = createApiClient(server);
  const { data: tokens } = await api.post<Schemas['TokenPair']>('/auth/accept-invite', {
    oneTimeCode,
    displayName: login.displayName,
    password: login.password,
  });
  api.defaults.headers.Authorization = `Bearer ${tokens.accessToken}`;
  return { ...login, tokens, api };
}

/** Invites an owner and sets up their business. Returns the owner. */
export async function createOffice(
  server: ServerInfo,
  business: Partial<Schemas['NewBusiness']> = {},
  login = createUniqueLogin('Omar Owner')
): Promise<Member> {
  const owner = await acceptInvitation(server, await inviteOwner(server, login.email), login);
  await owner.api.post('/business', {
    name: 'Test Exchange',
    mainCurrency: 'USD',
    currencies: ['USD', 'EUR'],
    timeZone: 'UTC',
    ...business,
  });
  return owner;
}

export async function addTeller(
  server: ServerInfo,
  owner: Member,
  login = createUniqueLogin('Tala Teller')
): Promise<Member> {
  await owner.api.post('/staff', { email: login.email });
  return acceptInvitation(server, await readMailedCode(server, login.email), login);
}

export async function createAccount(
  member: Member,
  fields: AccountFields
): Promise<Schemas['Account']> {
  const { data: account } = await member.api.post('/accounts', { id: randomUUID(), ...fields });
  return account;
}

export async function recordTransaction(
  member: Member,
  fields: TransactionFields
): Promise<Schemas['Transaction']> {
  const { data } = await member.api.post<Schemas['TransactionResult']>('/transactions', {
    clientId: randomUUID(),
    commissionType: 'none',
    commissionValue: '0',
    ...fields,
  });
  return data.transaction;
}
