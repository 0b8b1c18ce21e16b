import { strict as assert } from 'node:assert';
import { getBalanceMinor, getDisplayedAccount } from '~/entity/balance';
import type { OutboxDraft } from '~/entity/outbox';
import { getDraftId } from '~/entity/outbox/model/outboxItem';
import { type BalanceEffect, getBalanceEffects, type Transaction } from '~/entity/transaction';
import type { MemberServices } from '~/services';

const CURRENCIES = ['USD', 'EUR'];

/** A transaction on the server. Accounts with a version above `priorVersion` include it. */
export interface Posting {
  transaction: Transaction;
  priorVersion: number;
}

/** Calculates what one phone must display, independently of its acknowledgements. */
export class BalanceOracle {
  /** Every item that the phone has accepted, in send order, also after it has left the outbox. */
  readonly confirmedItems = new Map<string, { draft: OutboxDraft; isFailed: boolean }>();

  constructor(private readonly postings: Posting[]) {}

  recordConfirmation(draft: OutboxDraft): void {
    const id = getDraftId(draft);
    if (!this.confirmedItems.has(id)) this.confirmedItems.set(id, { draft, isFailed: false });
  }

  /** Throws if a displayed balance counts an item twice or omits it. */
  checkBalances({ outbox, balanceStore }: MemberServices): void {
    for (const item of outbox.store.getState().items) {
      const isRetried = this.confirmedItems.get(item.id)?.isFailed && !item.failure;
      if (isRetried) this.confirmedItems.delete(item.id);
      this.confirmedItems.set(item.id, { draft: item, isFailed: item.failure !== null });
    }

    const { accountsById } = balanceStore.getState();
    const newAccounts = this.getCountedDrafts().filter(({ kind }) => kind === 'account');
    for (const id of new Set([...accountsById.keys(), ...newAccounts.map(getDraftId)])) {
      const account = getDisplayedAccount(balanceStore, id);
      assert(account, 'A confirmed account is not displayed');
      const effects = this.getExpectedEffects(accountsById.get(id)?.version ?? 0);
      for (const currency of CURRENCIES) {
        const actual = getBalanceMinor(account, currency);
        const expected = effects
          .filter((effect) => effect.accountId === id && effect.currency === currency)
          .reduce((sum, effect) => sum + effect.amountMinor, 0n);
        assert(actual === expected, `Displayed ${actual} ${currency}, expected ${expected}`);
      }
    }
  }

  private getCountedDrafts(): OutboxDraft[] {
    return [...this.confirmedItems.values()].flatMap((item) => (item.isFailed ? [] : item.draft));
  }

  /** Takes each `clientId` once, from the server up to `version` and from this phone. */
  private getExpectedEffects(version: number): BalanceEffect[] {
    const effectsByClientId = new Map<string, BalanceEffect[]>();
    for (const { transaction, priorVersion } of this.postings) {
      if (priorVersion >= version) break;
      effectsByClientId.set(transaction.clientId, getBalanceEffects(transaction));
    }
    for (const draft of this.getCountedDrafts()) {
      if (draft.kind !== 'transaction') continue;
      const { request, breakdown } = draft;
      effectsByClientId.set(request.clientId, getBalanceEffects({ ...request, ...breakdown }));
    }
    return [...effectsByClientId.values()].flat();
  }
}
