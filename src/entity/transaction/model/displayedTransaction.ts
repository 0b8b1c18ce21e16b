import type { ApiSchemas } from '~/shared/api';
import type { Breakdown } from '../lib/calculateBreakdown';
import type { Transaction } from './transaction';

type ServerField = 'id' | 'sequenceNumber' | 'createdAt' | 'postingDate' | 'receivedDate';

/**
 * A saved transaction, an outbox item or an approval request. A `Transaction` is one as it is. In
 * the other two, the fields that the server assigns are null.
 */
export type DisplayedTransaction = Omit<Transaction, ServerField | 'businessId' | 'status'> & {
  [Field in ServerField]: Transaction[Field] | null;
} & {
  status: Transaction['status'] | 'pending' | 'failed' | 'awaiting_approval' | 'declined';
  /** Set if `status` is "failed". */
  failure?: { code: string; message: string } | null;
  /** Set if `status` is "declined". */
  declineReason?: string | null;
  /** True for an approval request, sent or not. It changes no balance until it is approved. */
  isApprovalRequest?: boolean;
};

interface UnsavedSource extends Pick<Transaction, 'accountName' | 'toAccountName' | 'createdAt'> {
  request: ApiSchemas['NewTransaction'];
}

/** The fields of the outbox's `TransactionItem`, which this slice may not import. */
interface OutboxSource extends UnsavedSource {
  kind: 'transaction' | 'approval_request';
  breakdown: Breakdown;
  authorId: string;
  authorName: string;
  failure: DisplayedTransaction['failure'];
}

function convertUnsavedSource(
  source: UnsavedSource
): Omit<DisplayedTransaction, keyof Breakdown | 'status' | 'createdBy' | 'createdByName'> {
  const { request } = source;
  return {
    ...request,
    accountName: source.accountName,
    toAccountId: request.toAccountId ?? null,
    toAccountName: source.toAccountName,
    toCurrency: request.toCurrency ?? null,
    rate: request.rate ?? null,
    rateDirection: request.rateDirection ?? null,
    memo: request.memo ?? null,
    occurredAt: request.occurredAt ?? source.createdAt,
    photoIds: [],
    isOpeningBalance: false,
    id: null,
    sequenceNumber: null,
    createdAt: null,
    postingDate: null,
    receivedDate: null,
    approvedBy: null,
    approvedByName: null,
    voidReason: null,
    voidedAt: null,
    voidedBy: null,
    voidedByName: null,
    voidPostingDate: null,
    replacedTransactionId: null,
    replacementTransactionId: null,
  };
}

// A long outbox changes one item at a time, so the others are neither converted nor rendered again.
const transactionsByOutboxItem = new WeakMap<OutboxSource, DisplayedTransaction>();

/** Returns the same object for the same `item`. */
export function convertOutboxItem(item: OutboxSource): DisplayedTransaction {
  let transaction = transactionsByOutboxItem.get(item);
  if (!transaction) {
    transaction = {
      ...convertUnsavedSource(item),
      ...item.breakdown,
      status: item.failure ? 'failed' : 'pending',
      failure: item.failure,
      isApprovalRequest: item.kind === 'approval_request',
      createdBy: item.authorId,
      createdByName: item.authorName,
    };
    transactionsByOutboxItem.set(item, transaction);
  }
  return transaction;
}

const STATUSES_BY_APPROVAL_STATUS = {
  pending: 'awaiting_approval',
  approved: 'saved',
  declined: 'declined',
} as const;

export function convertApprovalRequest(
  approval: ApiSchemas['ApprovalRequest']
): DisplayedTransaction {
  return {
    ...convertUnsavedSource(approval),
    id: approval.transactionId,
    commissionMinor: approval.commissionMinor,
    netMinor: approval.netMinor,
    toAmountMinor: approval.toAmountMinor,
    status: STATUSES_BY_APPROVAL_STATUS[approval.status],
    declineReason: approval.declineReason,
    isApprovalRequest: true,
    createdBy: approval.createdBy,
    createdByName: approval.createdByName,
  };
}

/** True if the displayed balances include `transaction`. */
export function isCountedInBalance({ status, isApprovalRequest }: DisplayedTransaction): boolean {
  return status === 'saved' || (status === 'pending' && !isApprovalRequest);
}
