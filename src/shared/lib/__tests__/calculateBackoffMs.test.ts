import { calculateBackoffMs } from '../calculateBackoffMs';

test.each([
  { failureCount: 1, maxMs: 1_000 },
  { failureCount: 4, maxMs: 8_000 },
  { failureCount: 5_000, maxMs: 30_000 },
])(
  'failure $failureCount waits between half of $maxMs ms and all of it',
  ({ failureCount, maxMs }) => {
    const delayMs = calculateBackoffMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxMs);
  }
);
