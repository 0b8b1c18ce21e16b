import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 90_000;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
  condition: string,
  getValue: () => Promise<Value | undefined>
): Promise<Value> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${condition}.`);
}
