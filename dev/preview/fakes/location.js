import { createFakePermission } from './permission';

// 450 m from the seeded store DUB01.
const DEFAULT_POSITION = { lat: 53.3512, lng: -6.2602 };

export function getFakePosition(device) {
  return device.state.position ?? DEFAULT_POSITION;
}

/**
 * State: `locationPermission`; `position`, a `{ lat, lng }`; and `locationFailure`, which is
 * 'unavailable' to reject, or 'slow' to answer only at the next update of `position`.
 */
export function createFakeLocation(device) {
  return {
    ...createFakePermission(device, 'locationPermission'),
    async getPosition() {
      const { locationFailure } = device.state;
      if (locationFailure === 'unavailable') throw new Error('Current location is unavailable');
      if (locationFailure === 'slow') {
        await new Promise((resolve) => device.subscribe('position', resolve));
      }
      return getFakePosition(device);
    },
  };
}
