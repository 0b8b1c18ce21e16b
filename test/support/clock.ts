import { setImmediate } from 'node:timers/promises';

let isWallClockFaked = false;

/** Sets `Date` until the end of the test. It keeps running, and timers stay real. */
export function setWallClock(time: string | number): void {
  isWallClockFaked = true;
  jest.useFakeTimers({
    now: new Date(time).getTime(),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

/** Undoes `jest.useFakeTimers`, but keeps a time that `setWallClock` has set. */
export function restoreTimers(): void {
  if (isWallClockFaked) setWallClock(Date.now());
  else jest.useRealTimers();
}

export function resetClock(): void {
  isWallClockFaked = false;
  restoreTimers();
}

/** Resolves once every promise that waits for no timer has settled. Works under fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
