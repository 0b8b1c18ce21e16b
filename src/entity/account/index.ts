export { getAccountChanges } from './api/getAccountChanges';
export { addToSearchIndex, buildSearchText, searchAccountIds } from './lib/searchIndex';
export type { Account } from './model/account';
export {
  type AccountReplica,
  type AccountReplicaState,
  openAccountReplica,
  type ReplicaUpdate,
} from './model/openAccountReplica';
