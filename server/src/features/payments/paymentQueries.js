const PAYMENT_COLUMNS = `id AS charge_key, payment_id, status, pay_token_hash, user_id, amount,
  refunded_amount, is_void_pending, created_at`;

export function findPayment(db, { storeId, paymentId }) {
  return db.queryRow(
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE store_id = $1 AND payment_id = $2`,
    [storeId, paymentId],
  );
}

export function findPaymentByChargeKey(db, chargeKey) {
  return db.queryRow(`SELECT ${PAYMENT_COLUMNS} FROM payments WHERE id = $1`, [chargeKey]);
}

export function insertPayment(db, payment) {
  const { storeId, paymentId, status, payTokenHash, userId, brand, last4, amount, now } = payment;
  return db.queryRow(
    `INSERT INTO payments (store_id, payment_id, status, pay_token_hash, user_id, card_brand,
       card_last4, amount, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${PAYMENT_COLUMNS}`,
    [storeId, paymentId, status, payTokenHash, userId, brand, last4, amount, now],
  );
}

/** Returns the updated row, or undefined if its status is not one of `fromStatuses`. */
export function updatePaymentStatus(db, { chargeKey, fromStatuses, status }) {
  return db.queryRow(
    `UPDATE payments SET status = $3::text, is_void_pending = ($3::text = 'cancelled')
     WHERE id = $1 AND status = ANY($2)
     RETURNING ${PAYMENT_COLUMNS}`,
    [chargeKey, fromStatuses, status],
  );
}

export async function markPaymentVoided(db, chargeKey) {
  await db.query('UPDATE payments SET is_void_pending = false WHERE id = $1', [chargeKey]);
}

export function listUnreconciledPayments(db, createdBefore) {
  return db.query(
    `SELECT id AS charge_key FROM payments
     WHERE (status = 'pending' OR is_void_pending) AND created_at < $1`,
    [createdBefore],
  );
}
