import type { ApiSchemas } from '~/shared/api';

export interface AccountDraft {
  kind: 'account';
  request: ApiSchemas['NewAccount'];
}

export interface TransactionDraft {
  /** An approval request changes no balance until the owner approves it. */
  kind: 'transaction' | 'approval_request';
  request: ApiSchemas['NewTransaction'];
  breakdown: Pick<ApiSchemas['Transaction'], 'commissionMinor' | 'netMinor' | 'toAmountMinor'>;
  /** Names at the time of Confirm, so that the item stays readable if an account is deleted. */
  accountName: string;
  toAccountName: string | null;
}

export type OutboxDraft = AccountDraft | TransactionDraft;

export interface OutboxFailure {
  code: string;
  message: string;
  /** False until the user has dismissed the alert about this failure. */
  isSeen: boolean;
}

interface OutboxMetadata {
  /** The idempotency key: a transaction's `clientId` or a new account's `id`. */
  id: string;
  /** Items are sent in ascending order of `queueIndex`. */
  queueIndex: number;
  createdAt: string;
  authorId: string;
  authorName: string;
  /** Null while the item is pending. */
  failure: OutboxFailure | null;
}

export type AccountItem = AccountDraft & OutboxMetadata;
export type TransactionItem = TransactionDraft & OutboxMetadata;
export type OutboxItem = AccountItem | TransactionItem;

export function getDraftId(draft: OutboxDraft): string {
  return draft.kind === 'account' ? draft.request.id : draft.request.clientId;
}
