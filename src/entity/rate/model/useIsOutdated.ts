import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from '~/shared/device';

const MAX_RATE_AGE_MS = 24 * 60 * 60 * 1_000;
const CHECK_INTERVAL_MS = 60_000;

/** True once `timestamp` is over 24 hours old, also if that happens while the screen is open. */
export function useIsOutdated(timestamp: string): boolean {
  const { lifecycle } = useDevice();

  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, CHECK_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribeToStatus(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle]
  );

  return useSyncExternalStore(
    subscribeToClock,
    () => Date.now() - Date.parse(timestamp) > MAX_RATE_AGE_MS
  );
}
