export function findSlot(db, slotId) {
  return db.queryRow('SELECT id, store_id, start FROM queue_slots WHERE id = $1', [slotId]);
}

export function listSlotsByStart(db, { storeId, starts }) {
  return db.query(
    `SELECT id, start, booked FROM queue_slots
     WHERE store_id = $1 AND start = ANY($2)
     ORDER BY start`,
    [storeId, starts],
  );
}

export async function insertMissingSlots(db, { storeId, starts }) {
  await db.query(
    `INSERT INTO queue_slots (store_id, start) SELECT $1, unnest($2::timestamptz[])
     ON CONFLICT (store_id, start) DO NOTHING`,
    [storeId, starts],
  );
}

/** Increments `booked` and returns true, unless the slot is full. The row lock serialises callers. */
export async function reserveSlot(db, { slotId, capacity }) {
  const row = await db.queryRow(
    'UPDATE queue_slots SET booked = booked + 1 WHERE id = $1 AND booked < $2 RETURNING id',
    [slotId, capacity],
  );
  return row !== undefined;
}

/** Deletes the slots that start before `cutoff`, with their bookings. */
export async function deleteSlotsBefore(db, cutoff) {
  await db.query('DELETE FROM queue_slots WHERE start < $1', [cutoff]);
}
