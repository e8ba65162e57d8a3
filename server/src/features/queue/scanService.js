import { getBookingStatus, isTicketValid } from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { findBookingByScan, lockBookingByTicket, markBookingUsed } from './bookingQueries.js';
import { emitBookingsChanged } from './bookingService.js';
import { getQueueSettings } from './settingsService.js';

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
  const { id: storeId } = await getQueueSettings(context, storeCode);
  return context.db.runTransaction(async (transaction) => {
    await acquireLock(transaction, `queueScan:${storeId}:${scanId}`);
    const scannedBooking = await findBookingByScan(transaction, { storeId, scanId });
    if (scannedBooking?.ticketToken === ticketToken) return scannedBooking;
    if (scannedBooking) throw new ApiError('IDEMPOTENCY_CONFLICT', { scanId });

    const booking = await lockBookingByTicket(transaction, ticketToken);
    assertAdmissible(booking, { storeId, now: context.clock.now() });
    await markBookingUsed(transaction, { bookingId: booking.id, scanId });
    emitBookingsChanged({ ...context, db: transaction }, [booking.userId]);
    return { ...booking, status: 'used' };
  });
}
