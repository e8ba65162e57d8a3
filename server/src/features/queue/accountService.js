import { pick } from 'es-toolkit/object';
import { listUserBookings, markBookingsCancelled } from './bookingQueries.js';

const EXPORTED_FIELDS = ['id', 'storeName', 'start', 'status', 'cancellationReason', 'createdAt'];

export async function exportQueueData(db, userId) {
  const bookings = await listUserBookings(db, { userId });
  return { queueBookings: bookings.map((booking) => pick(booking, EXPORTED_FIELDS)) };
}

/** Releases the capacity that the user's bookings hold. The rows are deleted with the user. */
export async function deleteQueueData({ db }, userId) {
  const bookings = await listUserBookings(db, { userId });
  const bookingIds = bookings.map((booking) => booking.id);
  await markBookingsCancelled(db, { bookingIds, reason: 'user' });
}
