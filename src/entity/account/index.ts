export { deleteAccount } from './api/deleteAccount';
export { getAccountChanges } from './api/getAccountChanges';
export { updateAccount } from './api/updateAccount';
export { addToSearchIndex, buildSearchText, searchAccountIds } from './lib/searchIndex';
export type { Account } from './model/account';
export {
  type AccountReplica,
  type AccountReplicaState,
  openAccountReplica,
  type ReplicaUpdate,
} from './model/openAccountReplica';
export { AccountNote } from './ui/AccountNote';
