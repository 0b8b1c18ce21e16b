import type { QueryClient } from '@tanstack/react-query';
import { findApprovalRequest } from '~/entity/approval';
import type { Outbox } from '~/entity/outbox';
import { type PhotoQueue, type QueuedPhoto, uploadPhoto } from '~/entity/photo';
import {
  findTransactionByClientId,
  replaceCachedTransaction,
  type Transaction,
} from '~/entity/transaction';
import { type ApiClient, ApiError } from '~/shared/api';
import type { DeviceAdapters } from '~/shared/device';
import { isServerHealthy } from '../api/isServerHealthy';
import { classifySendError, MAX_FAULT_COUNT } from '../lib/classifySendError';

export interface PhotoCycleOptions {
  device: DeviceAdapters;
  api: ApiClient;
  outbox: Outbox;
  photoQueue: PhotoQueue;
  queryClient: QueryClient;
}

/**
 * Returns a function that uploads each queued photo whose transaction is saved, and removes each
 * one whose transaction never will be. It tries every photo, then rejects if any needs a retry.
 */
export function createPhotoCycle(options: PhotoCycleOptions): () => Promise<void> {
  const { device, api, outbox, photoQueue, queryClient } = options;
  const faultCountsByPhotoId = new Map<string, number>();
  const savedClientIds = new Set<string>();

  function isInOutbox(clientId: string): boolean {
    const { items, colleagueItems, unreadableRecords } = outbox.store.getState();
    return (
      items.some(({ id }) => id === clientId) ||
      colleagueItems.some(({ id }) => id === clientId) ||
      unreadableRecords.some(({ key }) => key.endsWith(clientId))
    );
  }

  // The checks follow the order in which a transaction moves, so one in motion is never missed.
  async function locateTransaction(
    clientId: string
  ): Promise<Transaction | 'unsaved' | 'discarded'> {
    if (isInOutbox(clientId)) return 'unsaved';
    if ((await findApprovalRequest(api, clientId))?.status === 'pending') return 'unsaved';
    return (await findTransactionByClientId(api, clientId)) ?? 'discarded';
  }

  async function isFinalError(photo: QueuedPhoto, error: ApiError): Promise<boolean> {
    const errorKind = classifySendError(error);
    if (errorKind !== 'fault' || !(await isServerHealthy(api))) return errorKind === 'refusal';
    const faultCount = (faultCountsByPhotoId.get(photo.id) ?? 0) + 1;
    faultCountsByPhotoId.set(photo.id, faultCount);
    return faultCount >= MAX_FAULT_COUNT;
  }

  async function sendPhoto(photo: QueuedPhoto): Promise<void> {
    try {
      const transaction = await locateTransaction(photo.clientId);
      if (transaction === 'unsaved') return;
      if (transaction !== 'discarded' && !transaction.photoIds.includes(photo.id)) {
        await uploadPhoto({ api, device, transactionId: transaction.id, photoId: photo.id });
        // The cached copy lists the photo before the queue drops it, so that it stays on screen.
        const updated = await findTransactionByClientId(api, photo.clientId);
        if (updated) replaceCachedTransaction(queryClient, updated);
      }
    } catch (error) {
      if (!(error instanceof ApiError) || !(await isFinalError(photo, error))) throw error;
      return photoQueue.markPhotoFailed(photo.id, error);
    }
    await photoQueue.removePhoto(photo.id);
  }

  /** A colleague's photo is never sent, but it goes when the owner discards its transaction. */
  async function pruneColleaguePhoto({ id, clientId }: QueuedPhoto): Promise<void> {
    if (savedClientIds.has(clientId)) return;
    const transaction = await locateTransaction(clientId);
    if (transaction === 'discarded') await photoQueue.removePhoto(id);
    else if (transaction !== 'unsaved') savedClientIds.add(clientId);
  }

  return async () => {
    const { photos, colleaguePhotos } = photoQueue.store.getState();
    const errors: unknown[] = [];
    const collectError = (error: unknown): void => void errors.push(error);
    for (const photo of photos) {
      if (!photo.failure) await sendPhoto(photo).catch(collectError);
    }
    for (const photo of colleaguePhotos) await pruneColleaguePhoto(photo).catch(collectError);
    if (errors.length > 0) throw errors[0];
  };
}
