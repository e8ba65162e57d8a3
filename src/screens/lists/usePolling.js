import { useEffect, useEffectEvent } from 'react';

const POLL_INTERVAL_MS = 5000;

/** Calls `onPoll` at once and then every 5 s, while `isEnabled`. */
export function usePolling(onPoll, isEnabled) {
  const handlePoll = useEffectEvent(onPoll);
  useEffect(() => {
    if (!isEnabled) return undefined;
    handlePoll();
    const timer = setInterval(() => handlePoll(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
}
