import { useEffect, useState } from 'react';
import { useServices } from '../../services/useServices';

/** Returns the current Date, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 30_000) {
  const { appState } = useServices();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, intervalMs]);
  return now;
}
