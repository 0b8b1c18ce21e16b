import type { ReplicaUpdate } from '~/entity/account';
import type { OutboxItem } from '~/entity/outbox';
import type { Transaction } from '~/entity/transaction';
import { type ApiClient, ApiError, type ApiSchemas } from '~/shared/api';

/** The server's proof that it has stored an item, with the accounts as they then stood. */
export interface Acknowledgement extends Pick<ReplicaUpdate, 'accounts' | 'cursor'> {
  transaction?: Transaction;
}

// A 2xx from a proxy must never remove an item from the outbox.
function assertEchoedId(item: OutboxItem, echoedId: string | undefined): void {
  if (echoedId !== item.id) {
    throw new ApiError('unexpected_response', `Response does not echo the id of the ${item.kind}`);
  }
}

export async function sendOutboxItem(api: ApiClient, item: OutboxItem): Promise<Acknowledgement> {
  switch (item.kind) {
    case 'account': {
      const { data } = await api.post<ApiSchemas['Account']>('/accounts', item.request);
      assertEchoedId(item, data?.id);
      return { accounts: [data] };
    }
    case 'transaction': {
      const { data } = await api.post<ApiSchemas['TransactionResult']>(
        '/transactions',
        item.request
      );
      assertEchoedId(item, data?.transaction?.clientId);
      return { transaction: data.transaction, accounts: data.accounts };
    }
    case 'approval_request': {
      const { data } = await api.post<ApiSchemas['ApprovalRequest']>(
        '/approval-requests',
        item.request
      );
      assertEchoedId(item, data?.clientId);
      return { accounts: [] };
    }
  }
}
