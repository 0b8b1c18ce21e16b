import { getResponse, type HttpHandler } from 'msw';
import type { HttpReply, HttpRequest } from '../support/transport';
import { clearDatabase, database, type Office } from './database';
import { closeInactiveSockets, openSocket, publishEvents, sendHeartbeat } from './events';
import { accountHandlers } from './handlers/accounts';
import { approvalHandlers } from './handlers/approvals';
import { authHandlers } from './handlers/auth';
import { businessHandlers } from './handlers/business';
import { photoHandlers } from './handlers/photos';
import { rateHandlers } from './handlers/rates';
import { sessionHandlers } from './handlers/sessions';
import { staffHandlers } from './handlers/staff';
import { transactionHandlers } from './handlers/transactions';
import { FAKE_API_URL, http } from './http';
import { findCode, issueCode } from './oneTimeCodes';

export { refuseRequest } from './errors';
export { http } from './http';

const DEFAULT_HANDLERS = [
  http.get('/health', ({ response }) => response(200).json({ status: 'ok' })),
  ...accountHandlers,
  ...approvalHandlers,
  ...authHandlers,
  ...businessHandlers,
  ...photoHandlers,
  ...rateHandlers,
  ...sessionHandlers,
  ...staffHandlers,
  ...transactionHandlers,
];

let handlers = DEFAULT_HANDLERS;
const handlerErrors: unknown[] = [];

/** msw compiles each handler's path for each request, so other resources' handlers are left out. */
function selectHandlers({ method, path }: HttpRequest): HttpHandler[] {
  const resourceUrl = `${FAKE_API_URL}/${path.split('/')[1]}`;
  return handlers.filter(
    ({ info }) => info.method === method && String(info.path).startsWith(resourceUrl)
  );
}

async function sendRequest(request: HttpRequest): Promise<HttpReply> {
  const { method, path, queryString, headers, body } = request;
  try {
    const response = await getResponse(
      selectHandlers(request),
      new Request(FAKE_API_URL + path + queryString, { method, headers, body })
    );
    if (!response) throw new Error(`The fake API has no handler for ${method} ${path}`);
    return { status: response.status, body: await response.text() };
  } catch (error) {
    // The app would take this for a network error, so it is kept to fail the test.
    handlerErrors.push(error);
    throw error;
  }
}

/** The in-memory API. It has no reports, imports or exports: tests add handlers for those. */
export const fakeApi = {
  sendRequest,
  openSocket,
  publishEvents,
  sendHeartbeat,

  inviteOwner: async (email: string): Promise<string> =>
    issueCode({ purpose: 'invitation', email }),

  async readMailedCode(email: string): Promise<string> {
    const code = findCode(email);
    if (!code) throw new Error(`No one-time code was mailed to ${email}`);
    return code;
  },

  /** Returns the stored data of `member`'s business, for states that no request produces. */
  getOffice(member: { email: string }): Office {
    const office = database.usersByEmail.get(member.email)?.membership?.office;
    if (!office) throw new Error(`${member.email} belongs to no business`);
    return office;
  },

  /** Until the end of the test, `extraHandlers` take precedence over the existing handlers. */
  addHandlers(...extraHandlers: HttpHandler[]): void {
    handlers = [...extraHandlers, ...handlers];
  },

  expireAccessTokens(): void {
    database.sessionIdsByAccessToken.clear();
  },

  /** Removes all data and added handlers. Throws if a request was unhandled or a handler threw. */
  resetState(): void {
    clearDatabase();
    closeInactiveSockets();
    handlers = DEFAULT_HANDLERS;
    const [firstError] = handlerErrors.splice(0);
    if (firstError) throw firstError;
  },
};
