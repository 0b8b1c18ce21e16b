import { useCallback, useSyncExternalStore } from 'react';
import type { OutboxState } from './openOutbox';
import { useOutbox } from './outboxContext';

const THROTTLE_MS = 250;

/**
 * While a long outbox drains, causes one render per THROTTLE_MS instead of one per item. Every
 * render reads the current state. `selector` must return a stable reference.
 */
export function useThrottledOutboxState<Selection>(
  selector: (state: OutboxState) => Selection
): Selection {
  const { store } = useOutbox();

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

  return useSyncExternalStore(subscribeToOutbox, () => selector(store.getState()));
}
