import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from '~/shared/lib';
import type { Outbox, OutboxState } from './openOutbox';

export const [OutboxContext, useOutbox] = createRequiredContext<Outbox>('OutboxContext');

/** The selection is compared shallowly, so `selector` may return a filtered array. */
export function useOutboxState<Selection>(selector: (state: OutboxState) => Selection): Selection {
  return useStore(useOutbox().store, useShallow(selector));
}
