import { useIsScreenActive } from '../../utils/hooks/useIsScreenActive';

// The socket reports changes at once. Polling covers a network that blocks it.
const POLLING_INTERVAL_MS = 30_000;

/** Returns the query options of a screen that waits for the POS while it is active. */
export function usePosPolling() {
  return { pollingInterval: useIsScreenActive() ? POLLING_INTERVAL_MS : 0 };
}
