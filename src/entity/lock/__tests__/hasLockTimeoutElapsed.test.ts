import { hasLockTimeoutElapsed } from '../lib/hasLockTimeoutElapsed';

test.each([
  ['just under two minutes', 119_999, 119_999, false],
  ['two minutes', 120_000, 120_000, true],
  ['a short sleep', 60_000, 1_000, false],
  ['a long sleep that paused the monotonic clock', 3_600_000, 1_000, true],
  ['two minutes that the wall clock did not count', 0, 120_000, true],
  ['a sleep after which the wall clock was set back', -3_600_000, 20_000, true],
  ['a sleep after which the wall clock was set back to its start', 0, 20_000, true],
  ['an automatic time correction', 19_500, 20_000, false],
])('%s', (_name, wallTimeMs, monotonicTimeMs, expected) => {
  const start = { wallTimeMs: 0, monotonicTimeMs: 0 };

  expect(hasLockTimeoutElapsed(start, { wallTimeMs, monotonicTimeMs })).toBe(expected);
});
