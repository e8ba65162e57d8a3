import { useEffect, useState } from 'react';
import { useServices } from '../../services/useServices';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Tracks the permission of a `service` with `getPermission` and `requestPermission`. It reads the
 * status again whenever the screen becomes active, which covers a return from the settings.
 */
export function usePermission(service) {
  const { links } = useServices();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (isScreenActive) service.getPermission().then((response) => setStatus(response.status));
  }, [service, isScreenActive]);

  /** Shows the system prompt and returns true if the permission is granted. */
  async function requestPermission() {
    const response = await service.requestPermission();
    setStatus(response.status);
    return response.status === 'granted';
  }

  return {
    isLoading: status === null,
    isGranted: status === 'granted',
    isDenied: status === 'denied',
    requestPermission,
    openSettings: links.openSettings,
  };
}
