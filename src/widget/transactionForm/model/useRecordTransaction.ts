import { useQueryClient } from '@tanstack/react-query';
import { type TransactionDraft, useOutbox } from '~/entity/outbox';
import { usePhotoQueue } from '~/entity/photo';
import { useSyncWorker } from '~/entity/sync';
import { cacheSavedTransaction, correctTransaction, transactionKeys } from '~/entity/transaction';
import { ApiError, type ApiSchemas } from '~/shared/api';
import { useApi } from '~/shared/session';
import type { FormSource, Submission } from './formValues';

/** What the breakdown sheet adds to a submission. */
interface Confirmation extends Pick<TransactionDraft, 'kind' | 'accountName' | 'toAccountName'> {
  /** True only if the owner saw the overdraft warning. */
  confirmNegativeBalance: boolean;
}

export interface RecordingResult {
  kind: TransactionDraft['kind'];
  clientId: string;
  accountId: string;
  /** The server's id of a correction's replacement. Null for an outbox item. */
  transactionId: string | null;
}

type RecordTransaction = (
  submission: Submission,
  confirmation: Confirmation
) => Promise<RecordingResult>;

/** A correction goes straight to the server. Anything else resolves once it is in the outbox. */
export function useRecordTransaction(source: FormSource): RecordTransaction {
  const api = useApi();
  const outbox = useOutbox();
  const photoQueue = usePhotoQueue();
  const queryClient = useQueryClient();
  const { requestSync } = useSyncWorker();

  async function sendCorrection(
    originalId: string,
    request: ApiSchemas['CorrectionRequest']
  ): Promise<string> {
    try {
      const { transaction } = await correctTransaction(api, originalId, request);
      cacheSavedTransaction(queryClient, transaction);
      return transaction.id;
    } finally {
      // A refusal also needs fresh data: it means that the sheet showed outdated balances.
      void queryClient.invalidateQueries({ queryKey: transactionKeys.all });
      void requestSync();
    }
  }

  async function enqueueDraft(draft: TransactionDraft): Promise<void> {
    // The worker removes a failed item that it finds saved. The server would ignore edits to it.
    const isRetryObsolete =
      source.kind === 'retry' &&
      !outbox.store.getState().items.some(({ id, failure }) => id === source.item.id && failure);
    if (isRetryObsolete) throw new ApiError('not_found', 'The retried item is no longer failed');
    await outbox.enqueueItem(draft);
  }

  return async (submission, { confirmNegativeBalance, ...draftFields }) => {
    const { clientId, fields, breakdown, reason, photoUris } = submission;
    // A retried transaction keeps the time at which it took place at the counter.
    const occurredAt =
      source.kind === 'retry' ? source.item.request.occurredAt : new Date().toISOString();
    const request = { ...fields, clientId, occurredAt, confirmNegativeBalance };

    const transactionId = await photoQueue.recordWithPhotos(clientId, photoUris, async () => {
      if (source.kind === 'correction') {
        return sendCorrection(source.original.id, { reason, replacement: request });
      }
      await enqueueDraft({ ...draftFields, request, breakdown });
      return null;
    });
    return { kind: draftFields.kind, clientId, accountId: fields.accountId, transactionId };
  };
}
