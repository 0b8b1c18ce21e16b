import type { Outbox, OutboxItem } from '~/entity/outbox';
import { findTransactionByClientId } from '~/entity/transaction';
import type { ApiClient } from '~/shared/api';

/** Removes a failed or a colleague's item if the server has saved it, as after a lost response. */
async function removeIfSaved(api: ApiClient, outbox: Outbox, item: OutboxItem): Promise<boolean> {
  if (item.kind === 'account' || !(await findTransactionByClientId(api, item.id))) return false;
  await outbox.discardItem(item.id);
  return true;
}

function findRequiredAccountItems(outbox: Outbox, item: OutboxItem): OutboxItem[] {
  if (item.kind === 'account') return [];
  const { accountId, toAccountId } = item.request;
  const { colleagueItems } = outbox.store.getState();
  return colleagueItems.filter(({ id }) => id === accountId || id === toAccountId);
}

/**
 * Moves `items` into the owner's outbox under their own ids, each after any unsent account that it
 * names. Resolves to "already_saved" if the server has every one of them.
 */
export async function recordColleagueItems(
  api: ApiClient,
  outbox: Outbox,
  items: readonly OutboxItem[]
): Promise<'queued' | 'already_saved'> {
  let queuedCount = 0;
  for (const item of items) {
    // The owner's balances already include a saved item, so as a pending item it would count twice.
    if (await removeIfSaved(api, outbox, item)) continue;
    for (const account of findRequiredAccountItems(outbox, item)) await outbox.enqueueItem(account);
    // A concurrent call may have removed the item during the lookup.
    if (!outbox.store.getState().colleagueItems.includes(item)) continue;
    await outbox.enqueueItem(item.kind === 'account' ? item : { ...item, kind: 'transaction' });
    queuedCount += 1;
  }
  return queuedCount > 0 ? 'queued' : 'already_saved';
}

/** Looks `item` up first, so that the member is never told that a saved item was discarded. */
export async function discardUnlessSaved(
  api: ApiClient,
  outbox: Outbox,
  item: OutboxItem
): Promise<'discarded' | 'already_saved'> {
  if (await removeIfSaved(api, outbox, item)) return 'already_saved';
  await outbox.discardItem(item.id);
  return 'discarded';
}
