import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the display on while `isEnabled` and the screen is active. */
export function useKeepAwake(isEnabled = true) {
  const { display } = useServices();
  const isActive = useIsScreenActive() && isEnabled;
  useEffect(() => (isActive ? display.keepAwake() : undefined), [display, isActive]);
}
