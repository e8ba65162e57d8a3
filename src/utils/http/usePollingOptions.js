import { useIsScreenActive } from '../hooks/useIsScreenActive';

/**
 * Returns query options that poll while the screen is active, or never if `intervalMs` is 0. The
 * socket reports changes at once, and polling covers a network that blocks it.
 */
export function usePollingOptions(intervalMs = 30_000) {
  return { pollingInterval: useIsScreenActive() ? intervalMs : 0 };
}
