import type { TransactionItem } from '~/entity/outbox';
import type { Breakdown, Transaction } from '~/entity/transaction';
import type { ApiSchemas } from '~/shared/api';

export type FormSource =
  | { kind: 'new'; type: ApiSchemas['TransactionType']; accountId?: string }
  | { kind: 'retry'; item: TransactionItem }
  | { kind: 'correction'; original: Transaction };

/** Numbers are the text of their fields. An account or currency that is not chosen is empty. */
export interface FormValues {
  type: ApiSchemas['TransactionType'];
  accountId: string;
  toAccountId: string;
  currency: string;
  toCurrency: string;
  amount: string;
  rate: string;
  rateDirection: ApiSchemas['RateDirection'];
  commissionType: ApiSchemas['CommissionType'];
  commissionValue: string;
  memo: string;
  photoUris: string[];
  /** Why the original is voided. Only a correction has one. */
  reason: string;
}

/** The fields that determine what the rate and the commission mean. */
export type Selection = Pick<FormValues, 'type' | 'currency' | 'toCurrency'>;

export interface ParsedTransaction {
  fields: Omit<ApiSchemas['NewTransaction'], 'clientId' | 'occurredAt' | 'confirmNegativeBalance'>;
  breakdown: Breakdown;
}

/** The form at the time of Save. The sheet shows it and Confirm records it, unchanged. */
export interface Submission extends ParsedTransaction, Pick<FormValues, 'photoUris' | 'reason'> {
  clientId: string;
}
