import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from '~/shared/lib';
import type { PhotoQueue, PhotoQueueState } from './openPhotoQueue';

export const [PhotoQueueContext, usePhotoQueue] =
  createRequiredContext<PhotoQueue>('PhotoQueueContext');

/** The selection is compared shallowly, so `selector` may return a filtered array. */
export function usePhotoQueueState<Selection>(
  selector: (state: PhotoQueueState) => Selection
): Selection {
  return useStore(usePhotoQueue().store, useShallow(selector));
}
