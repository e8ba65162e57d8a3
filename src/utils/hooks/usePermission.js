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
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isScreenActive) service.getPermission().then(setPermission);
  }, [service, isScreenActive]);

  /** Shows the system prompt and returns true if the permission is granted. */
  async function requestPermission() {
    const response = await service.requestPermission();
    setPermission(response);
    return response.status === 'granted';
  }

  return {
    isLoading: permission === null,
    isGranted: permission?.status === 'granted',
    isDenied: permission?.status === 'denied',
    canAskAgain: Boolean(permission?.canAskAgain),
    requestPermission,
    openSettings: links.openSettings,
  };
}
