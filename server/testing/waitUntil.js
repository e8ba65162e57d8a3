import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

/** Calls `checkCondition` until it returns a truthy value, and returns that value. */
export async function waitUntil(checkCondition) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!signal.aborted) {
    const result = await checkCondition();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within ${TIMEOUT_MS} ms: ${checkCondition}`);
}
