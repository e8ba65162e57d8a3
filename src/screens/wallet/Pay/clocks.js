/** Returns the reading of both clocks that `getPayTokenRemainingSeconds` takes. */
export function readClocks(now) {
  return { wallMs: now.getTime(), monotonicMs: performance.now() };
}
