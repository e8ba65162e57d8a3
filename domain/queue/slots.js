import { listOpenPeriods } from '../stores/openingHours.js';
import { addCalendarDays, getStoreDateTime, getStoreInstant } from '../stores/storeTime.js';

export const QUEUE_SLOT_MINUTES = 15;

const SLOT_DURATION_MS = QUEUE_SLOT_MINUTES * 60_000;

/** Returns the end of the slot that begins at the Date or ISO instant `start`. */
export function getSlotEnd(start) {
  return new Date(new Date(start).getTime() + SLOT_DURATION_MS);
}

function containsSlot(periods, start) {
  const startMs = start.getTime();
  return periods.some(
    (period) =>
      period.start.getTime() <= startMs && startMs + SLOT_DURATION_MS <= period.end.getTime(),
  );
}

/** Returns true if `store` is open for the whole slot that begins at the Date `start`. */
export function isOpenForSlot(store, start) {
  const { date } = getStoreDateTime(store, start);
  return containsSlot(listOpenPeriods(store, date, date), start);
}

/** Returns the start of each quarter hour after `now` for which `store` is open, until tomorrow ends. */
export function listSlotStarts(store, now) {
  const today = getStoreDateTime(store, now).date;
  const tomorrow = addCalendarDays(today, 1);
  const periods = listOpenPeriods(store, today, tomorrow);
  const endOfTomorrow = getStoreInstant(store, { date: tomorrow, time: '24:00' });

  // Every UTC offset is a multiple of 15 minutes, so the quarter hours of UTC are the store's too.
  const currentSlotStart = new Date(now - (now % SLOT_DURATION_MS));
  const starts = [];
  for (let start = getSlotEnd(currentSlotStart); start < endOfTomorrow; start = getSlotEnd(start)) {
    if (containsSlot(periods, start)) starts.push(start);
  }
  return starts;
}

/** Returns how many more bookings `slot` takes. `booked` exceeds a `capacity` that was lowered. */
export function getRemainingCapacity({ capacity, booked }) {
  return Math.max(capacity - booked, 0);
}
