import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { type OutboxItem, useOutbox } from '~/entity/outbox';
import { getRecentTransactionPages, type Transaction } from '~/entity/transaction';

const THROTTLE_MS = 250;

interface LocalTransactions {
  outboxItems: OutboxItem[];
  recentPages: Transaction[][];
}

/**
 * Reads the outbox and the transactions that have left it, both as of the same render. While a
 * long outbox drains, it causes one render per THROTTLE_MS instead of one per item.
 */
export function useLocalTransactions(): LocalTransactions {
  const { store } = useOutbox();
  const queryClient = useQueryClient();

  const subscribeToOutbox = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let notifiedAtMs = -Infinity;
      const notifyListener = (): void => {
        timer = undefined;
        notifiedAtMs = performance.now();
        onChange();
      };
      const unsubscribe = store.subscribe(() => {
        const delayMs = Math.max(0, notifiedAtMs + THROTTLE_MS - performance.now());
        timer ??= setTimeout(notifyListener, delayMs);
      });
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
    [store]
  );

  return {
    outboxItems: useSyncExternalStore(subscribeToOutbox, () => store.getState().items),
    // A transaction is cached just before its item leaves the outbox.
    recentPages: useSyncExternalStore(subscribeToOutbox, () =>
      getRecentTransactionPages(queryClient)
    ),
  };
}
