import { subHours } from 'date-fns/subHours';
import { markOverdueBookings } from './bookingQueries.js';
import { deleteSlotsBefore } from './slotQueries.js';

const RETENTION_DAYS = 30;

export function markMissedBookings({ db, clock }) {
  return markOverdueBookings(db, clock.now());
}

export function purgeQueueSlots({ db, clock }) {
  return deleteSlotsBefore(db, subHours(clock.now(), RETENTION_DAYS * 24));
}
