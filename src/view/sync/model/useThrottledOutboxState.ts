import { useEffect, useState } from 'react';
import { type OutboxState, useOutbox } from '~/entity/outbox';

const THROTTLE_INTERVAL_MS = 500;

/** Follows the outbox at a bounded rate, so that a long drain does not render once per item. */
export function useThrottledOutboxState(): OutboxState {
  const { store } = useOutbox();
  const [state, setState] = useState(store.getState);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function publishState(): void {
      const publishedState = store.getState();
      setState(publishedState);
      timer = setTimeout(() => {
        timer = undefined;
        if (store.getState() !== publishedState) publishState();
      }, THROTTLE_INTERVAL_MS);
    }

    publishState();
    const unsubscribe = store.subscribe(() => timer === undefined && publishState());
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return state;
}
