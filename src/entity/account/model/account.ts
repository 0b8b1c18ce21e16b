import type { ApiSchemas } from '~/shared/api';

export type Account = ApiSchemas['Account'];

/** `searchText` is stored with the account, since normalizing every name would delay the launch. */
export type StoredAccount = Account & { searchText: string };

export type SearchIndexEntry = Pick<StoredAccount, 'id' | 'archived' | 'searchText'>;

export interface AccountTable {
  accountsById: ReadonlyMap<string, StoredAccount>;
  /** Sorted by name. A balance change keeps its identity, so lists do not render again. */
  searchIndex: readonly SearchIndexEntry[];
}
