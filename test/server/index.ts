export {
  addTeller,
  createAccount,
  createOffice,
  type Member,
  recordTransaction,
} from '../../dev/backend/office';
export { inviteOwner, readMailedCode } from '../../dev/backend/oneTimeCodes';
export type { ServerInfo as TestServer } from '../../dev/backend/server';
export { getSharedTestServer, startSharedTestServer } from './testServer';
