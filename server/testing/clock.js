import { milliseconds } from 'date-fns/milliseconds';

/** A Monday, 11:00 in Rome. */
export const TEST_START_TIME = '2027-01-11T10:00:00.000Z';

/** Creates a clock that moves only when a test moves it. */
export function createTestClock() {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(timeMs),
    setTime(instant) {
      timeMs = new Date(instant).getTime();
    },
    /** `duration` is a date-fns duration, such as `{ days: 14 }`. */
    advanceTime(duration) {
      timeMs += milliseconds(duration);
    },
  };
}
