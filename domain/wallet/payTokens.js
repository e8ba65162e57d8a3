export const PAY_TOKEN_TTL_SECONDS = 120;

/**
 * Returns the seconds left at `current` for a pay token requested at `start`. Each is a reading
 * `{ wallMs, monotonicMs }` of the phone's two clocks. The larger difference counts, because the
 * wall clock can be set back and the monotonic clock stops while the phone sleeps.
 */
export function getPayTokenRemainingSeconds(start, current) {
  const elapsedMs = Math.max(
    0,
    current.wallMs - start.wallMs,
    current.monotonicMs - start.monotonicMs,
  );
  return Math.max(0, PAY_TOKEN_TTL_SECONDS - Math.floor(elapsedMs / 1000));
}
