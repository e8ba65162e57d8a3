import { getBookingStatus, getStoreDateTime, isOpenForSlot } from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { generateToken } from '../../security/tokens.js';
import { addUtcOffsets } from '../stores/utcOffsets.js';
import {
  findBooking,
  insertBooking,
  listUserBookings,
  markOverdueUserBookings,
} from './bookingQueries.js';
import { findSlot, reserveSlot } from './slotQueries.js';
import { assertQueueActive } from './slotService.js';
import { lockStoreSchedule } from './storeQueries.js';

const MAX_LISTED_BOOKING_COUNT = 50;

/** Tells the phones of `userIds` to refetch their bookings, once the transaction `db` commits. */
export function emitBookingsChanged({ db, events }, userIds) {
  db.runAfterCommit(() => events.emitToUsers(userIds, 'bookings:changed'));
}

/** The stored status becomes 'missed' only when the markMissedBookings job runs. */
function applyCurrentStatus(booking, now) {
  return { ...booking, status: getBookingStatus(booking, now) };
}

export async function listBookings({ db, clock }, userId) {
  const bookings = await listUserBookings(db, { userId, limit: MAX_LISTED_BOOKING_COUNT });
  return bookings.map((booking) => applyCurrentStatus(booking, clock.now()));
}

/** The store stays locked, so a change that makes the slot unavailable sees the new booking. */
async function getBookableSlot({ db, clock }, slotId) {
  const slot = await findSlot(db, slotId);
  if (!slot) throw new ApiError('SLOT_NOT_FOUND', { slotId });
  const schedule = await lockStoreSchedule(db, slot.storeId);
  assertQueueActive(schedule, slot.storeId);

  const store = addUtcOffsets(schedule, clock.now());
  if (slot.start <= clock.now() || !isOpenForSlot(store, slot.start)) {
    throw new ApiError('SLOT_UNAVAILABLE', { slotId });
  }
  return { slot, capacity: store.queueSlotCapacity, ...getStoreDateTime(store, slot.start) };
}

async function bookSlot(context, { id, slotId, userId }) {
  const { db, clock } = context;
  const { slot, capacity, date, time } = await getBookableSlot(context, slotId);
  const now = clock.now();
  await markOverdueUserBookings(db, { userId, now });

  const ticketToken = generateToken('ticket');
  if (!(await insertBooking(db, { id, userId, slot, date, time, ticketToken, now }))) {
    throw new ApiError('BOOKING_EXISTS', { storeId: slot.storeId, date });
  }
  if (!(await reserveSlot(db, { slotId, capacity }))) {
    throw new ApiError('SLOT_FULL', { slotId, capacity });
  }
  emitBookingsChanged(context, [userId]);
}

/** Returns `{ booking, isReplay }`. `id` is the caller's idempotency key. */
export function createBooking(context, { id, slotId, userId }) {
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await acquireLock(db, `queueBooking:${id.toLowerCase()}`);
    const booking = await findBooking(db, id);
    if (!booking) {
      await bookSlot(transactionContext, { id, slotId, userId });
      return { booking: await findBooking(db, id), isReplay: false };
    }
    if (booking.userId !== userId || booking.slotId !== slotId.toLowerCase()) {
      throw new IdempotencyConflictError('id', id);
    }
    return { booking: applyCurrentStatus(booking, context.clock.now()), isReplay: true };
  });
}
