import { canCancelBooking, isOpenForSlot } from '@bilberry/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { groupBy, partition } from 'es-toolkit/array';
import { ApiError } from '../../errors/ApiError.js';
import { storeNotifications } from '../notifications/service.js';
import { addUtcOffsets } from '../stores/utcOffsets.js';
import { findBooking, listActiveBookings, markBookingsCancelled } from './bookingQueries.js';
import { emitBookingsChanged } from './bookingService.js';
import { listStoreSchedules } from './storeQueries.js';

const EXPLANATIONS = {
  queueInactive: 'You no longer need a booking to shop there.',
  storeClosed: 'Sorry, the store is now closed at that time.',
};

/** Cancels the user's own booking. Cancelling it again returns the same result. */
export async function cancelBooking(context, { bookingId, userId }) {
  const { db, clock } = context;
  const booking = await findBooking(db, bookingId);
  if (booking?.userId !== userId) throw new ApiError('BOOKING_NOT_FOUND', { bookingId });

  if (canCancelBooking(booking, clock.now())) {
    await markBookingsCancelled(db, { bookingIds: [bookingId], reason: 'user' });
    emitBookingsChanged(context, [userId]);
  }
  const updatedBooking = await findBooking(db, bookingId);
  if (updatedBooking?.status !== 'cancelled') {
    throw new ApiError('BOOKING_NOT_CANCELLABLE', { bookingId, start: booking.start });
  }
  return updatedBooking;
}

function buildNotification({ id, userId, storeName, date, time }, reason) {
  const day = format(parseISO(date), 'EEEE d MMMM');
  return {
    userId,
    kind: 'bookings',
    deduplicationKey: `bookingCancelled:${id}`,
    title: 'Your booking was cancelled',
    body: `${storeName}, ${day} at ${time}. ${EXPLANATIONS[reason]}`,
    path: '/bookings',
  };
}

async function cancelAndNotify(context, bookings, reason) {
  if (bookings.length === 0) return;
  const bookingIds = bookings.map((booking) => booking.id);
  const cancelledIds = await markBookingsCancelled(context.db, { bookingIds, reason });
  const cancelledBookings = bookings.filter((booking) => cancelledIds.has(booking.id));
  const notifications = cancelledBookings.map((booking) => buildNotification(booking, reason));
  await storeNotifications(context, notifications);
  const userIds = cancelledBookings.map((booking) => booking.userId);
  emitBookingsChanged(context, userIds);
}

/**
 * Cancels the bookings at `storeIds` whose store is now closed at their time or has no queue, and
 * notifies their holders. `context.db` must be the transaction that has updated those stores.
 */
export async function cancelUnavailableBookings(context, storeIds) {
  const now = context.clock.now();
  const bookings = await listActiveBookings(context.db, { storeIds, now });
  if (bookings.length === 0) return;

  const bookingsByStoreId = groupBy(bookings, (booking) => booking.storeId);
  for (const schedule of await listStoreSchedules(context.db, Object.keys(bookingsByStoreId))) {
    const store = addUtcOffsets(schedule, now);
    const [withinHours, outsideHours] = partition(
      bookingsByStoreId[store.id],
      (booking) => !store.isWithdrawn && isOpenForSlot(store, booking.start),
    );
    await cancelAndNotify(context, outsideHours, 'storeClosed');
    if (!store.queueActive) await cancelAndNotify(context, withinHours, 'queueInactive');
  }
}
