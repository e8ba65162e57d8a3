import { getBookingStatus, isTicketValid } from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { getStoreByCode } from '../stores/service.js';
import { findBookingByScan, lockBookingByTicket, markBookingUsed } from './bookingQueries.js';
import { emitBookingsChanged } from './bookingService.js';

const ERROR_CODES_BY_STATUS = {
  booked: 'TICKET_EARLY',
  used: 'TICKET_USED',
  missed: 'TICKET_MISSED',
  cancelled: 'TICKET_CANCELLED',
};

function assertAdmissible(booking, { storeId, now }) {
  if (!booking) throw new ApiError('TICKET_NOT_FOUND');
  if (booking.storeId !== storeId) {
    throw new ApiError('TICKET_WRONG_STORE', { ticketStoreCode: booking.storeCode });
  }
  if (!isTicketValid(booking, now)) {
    const { start, date, time } = booking;
    const errorCode = ERROR_CODES_BY_STATUS[getBookingStatus(booking, now)];
    throw new ApiError(errorCode, { start, date, time });
  }
}

/** Marks the booking of `ticketToken` as used. `scanId` is the store's idempotency key. */
export async function scanTicket(context, { scanId, storeCode, ticketToken }) {
  const { id: storeId } = await getStoreByCode(context, storeCode);
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await acquireLock(db, `queueScan:${storeId}:${scanId}`);
    const scannedBooking = await findBookingByScan(db, { storeId, scanId });
    if (scannedBooking?.ticketToken === ticketToken) return scannedBooking;
    if (scannedBooking) throw new IdempotencyConflictError('scanId', scanId);

    const booking = await lockBookingByTicket(db, ticketToken);
    assertAdmissible(booking, { storeId, now: context.clock.now() });
    await markBookingUsed(db, { bookingId: booking.id, scanId });
    emitBookingsChanged(transactionContext, [booking.userId]);
    return { ...booking, status: 'used' };
  });
}
