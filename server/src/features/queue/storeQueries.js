const SETTINGS_COLUMNS =
  'id, store_code, queue_active AS active, queue_slot_capacity AS slot_capacity';

const SCHEDULE_COLUMNS = `id, timezone, opening_hours, special_days, is_withdrawn, queue_active,
  queue_slot_capacity`;

export function findQueueSettings(db, storeCode) {
  return db.queryRow(`SELECT ${SETTINGS_COLUMNS} FROM stores WHERE store_code = $1`, [storeCode]);
}

/** An undefined `slotCapacity` keeps the stored value. */
export function updateQueueSettings(db, { storeCode, active, slotCapacity }) {
  return db.queryRow(
    `UPDATE stores SET queue_active = $2, queue_slot_capacity = coalesce($3, queue_slot_capacity)
     WHERE store_code = $1
     RETURNING ${SETTINGS_COLUMNS}`,
    [storeCode, active, slotCapacity],
  );
}

/** Returns the columns that determine the slots of each of `storeIds`. */
export function listStoreSchedules(db, storeIds) {
  return db.query(`SELECT ${SCHEDULE_COLUMNS} FROM stores WHERE id = ANY($1)`, [storeIds]);
}

/** Returns one store's schedule and blocks changes to the store until `transaction` ends. */
export function lockStoreSchedule(transaction, storeId) {
  return transaction.queryRow(`SELECT ${SCHEDULE_COLUMNS} FROM stores WHERE id = $1 FOR SHARE`, [
    storeId,
  ]);
}
