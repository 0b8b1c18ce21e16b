const LOCK_TIMEOUT_MS = 2 * 60_000;

/** Allows for the phone's automatic time corrections. */
const CLOCK_SKEW_TOLERANCE_MS = 2_000;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** Needs both clocks: the user can set the wall clock, and the monotonic clock pauses in sleep. */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicElapsedMs = end.monotonicTimeMs - start.monotonicTimeMs;
  // The time spent asleep is then unknown.
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_SKEW_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
