import { randomUUID } from 'node:crypto';
import type { AccountDraft, TransactionDraft } from '~/entity/outbox/model/outboxItem';
import { calculateBreakdown } from '~/entity/transaction/lib/calculateBreakdown';
import type { ApiSchemas } from '~/shared/api';
import { getExponent } from './currencies';

type NamedAccount = Pick<ApiSchemas['Account'], 'id' | 'name'>;

export type DraftFields = Partial<ApiSchemas['NewTransaction']> & { toAccount?: NamedAccount };

export function buildAccountDraft(fields: Partial<ApiSchemas['NewAccount']> = {}): AccountDraft {
  return { kind: 'account', request: { id: randomUUID(), name: 'Noor Khalil', ...fields } };
}

/** Builds what Confirm puts in the outbox. The default is a deposit of 100.00 USD. */
export function buildTransactionDraft(
  account: NamedAccount,
  { toAccount, ...fields }: DraftFields = {}
): TransactionDraft {
  const request: ApiSchemas['NewTransaction'] = {
    clientId: randomUUID(),
    type: 'deposit',
    accountId: account.id,
    ...(toAccount && { type: 'transfer', toAccountId: toAccount.id }),
    currency: 'USD',
    amountMinor: 10_000,
    commissionType: 'none',
    commissionValue: '0',
    occurredAt: new Date().toISOString(),
    ...fields,
  };
  const breakdown = calculateBreakdown(request, getExponent);
  if ('error' in breakdown) throw new Error(`The draft is invalid: ${breakdown.error}`);
  return {
    kind: 'transaction',
    request,
    breakdown,
    accountName: account.name,
    toAccountName: toAccount?.name ?? null,
  };
}
