export { openOutbox, type Outbox, type OutboxState } from './model/openOutbox';
export { OutboxContext, useOutbox, useOutboxState } from './model/outboxContext';
export type {
  AccountItem,
  OutboxDraft,
  OutboxItem,
  TransactionDraft,
  TransactionItem,
} from './model/outboxItem';
export { useThrottledOutboxState } from './model/useThrottledOutboxState';
export { useUnseenUnreadableRecords } from './model/useUnseenUnreadableRecords';
