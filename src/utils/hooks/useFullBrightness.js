import { useEffect } from 'react';
import { useServices } from '../../services/useServices';
import { useIsScreenActive } from './useIsScreenActive';
import { useKeepAwake } from './useKeepAwake';

/** Keeps the display on at full brightness, for a scanner, while `isEnabled` and active. */
export function useFullBrightness(isEnabled = true) {
  const { display } = useServices();
  const isActive = useIsScreenActive() && isEnabled;
  useKeepAwake(isEnabled);
  useEffect(() => (isActive ? display.raiseBrightness() : undefined), [display, isActive]);
}
