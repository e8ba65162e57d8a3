import { QUEUE_SLOT_MINUTES } from '@bilberry/domain';
import { subMinutes } from 'date-fns/subMinutes';

const SELECT_BOOKINGS = `
  SELECT booking.id, slot_id, user_id, store_id, store_code, stores.name AS store_name,
    stores.address AS store_address, start, store_date AS date, store_time AS time, status,
    cancellation_reason, ticket_token, booking.created_at
  FROM queue_bookings AS booking JOIN stores ON stores.id = store_id`;

/** Returns the latest `start` of a slot that has ended at `now`. */
function getOverdueCutoff(now) {
  return subMinutes(now, QUEUE_SLOT_MINUTES);
}

export function findBooking(db, bookingId) {
  return db.queryRow(`${SELECT_BOOKINGS} WHERE booking.id = $1`, [bookingId]);
}

export function findBookingByScan(db, { storeId, scanId }) {
  return db.queryRow(`${SELECT_BOOKINGS} WHERE store_id = $1 AND scan_id = $2`, [storeId, scanId]);
}

export function lockBookingByTicket(transaction, ticketToken) {
  return transaction.queryRow(`${SELECT_BOOKINGS} WHERE ticket_token = $1 FOR UPDATE OF booking`, [
    ticketToken,
  ]);
}

/** Active bookings come first, so that `limit` drops history. Without `limit`, it returns all. */
export function listUserBookings(db, { userId, limit }) {
  return db.query(
    `${SELECT_BOOKINGS} WHERE user_id = $1
     ORDER BY status = 'booked' DESC, start DESC, booking.created_at DESC
     LIMIT $2`,
    [userId, limit],
  );
}

export function listActiveBookings(db, { storeIds, now }) {
  return db.query(
    `${SELECT_BOOKINGS} WHERE store_id = ANY($1) AND status = 'booked' AND start > $2`,
    [storeIds, getOverdueCutoff(now)],
  );
}

/** Returns false if `userId` has an active booking at the slot's store on `date`. */
export async function insertBooking(db, { id, userId, slot, date, time, ticketToken, now }) {
  const row = await db.queryRow(
    `INSERT INTO queue_bookings
       (id, user_id, slot_id, store_id, start, store_date, store_time, ticket_token, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (store_id, user_id, store_date) WHERE status = 'booked' DO NOTHING
     RETURNING id`,
    [id, userId, slot.id, slot.storeId, slot.start, date, time, ticketToken, now],
  );
  return row !== undefined;
}

/** Cancels those of `bookingIds` that are booked, releases their capacity and returns their ids. */
export async function markBookingsCancelled(db, { bookingIds, reason }) {
  const rows = await db.query(
    `WITH cancelled AS (
       UPDATE queue_bookings SET status = 'cancelled', cancellation_reason = $2
       WHERE id = ANY($1) AND status = 'booked'
       RETURNING id, slot_id
     ), released AS (
       UPDATE queue_slots SET booked = booked - cancelled_count
       FROM (SELECT slot_id, count(*) AS cancelled_count FROM cancelled GROUP BY slot_id) AS counts
       WHERE queue_slots.id = counts.slot_id
     )
     SELECT id FROM cancelled`,
    [bookingIds, reason],
  );
  return new Set(rows.map((row) => row.id));
}

export async function markBookingUsed(db, { bookingId, scanId }) {
  await db.query(`UPDATE queue_bookings SET status = 'used', scan_id = $2 WHERE id = $1`, [
    bookingId,
    scanId,
  ]);
}

const MARK_MISSED = `UPDATE queue_bookings SET status = 'missed' WHERE status = 'booked' AND start <= $1`;

export async function markOverdueBookings(db, now) {
  await db.query(MARK_MISSED, [getOverdueCutoff(now)]);
}

export async function markOverdueUserBookings(db, { userId, now }) {
  await db.query(`${MARK_MISSED} AND user_id = $2`, [getOverdueCutoff(now), userId]);
}
