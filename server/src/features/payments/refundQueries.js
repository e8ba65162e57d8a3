const REFUND_COLUMNS = 'id AS refund_key, charge_key, refund_id, amount, status';

export function findRefund(db, { chargeKey, refundId }) {
  return db.queryRow(
    `SELECT ${REFUND_COLUMNS} FROM payment_refunds WHERE charge_key = $1 AND refund_id = $2`,
    [chargeKey, refundId],
  );
}

export function findRefundByKey(db, refundKey) {
  return db.queryRow(`SELECT ${REFUND_COLUMNS} FROM payment_refunds WHERE id = $1`, [refundKey]);
}

/** Inserts a pending refund and reserves its `amount` on the payment. */
export function insertRefund(db, { chargeKey, refundId, amount, now }) {
  return db.queryRow(
    `WITH reservation AS (
       UPDATE payments SET refunded_amount = refunded_amount + $3 WHERE id = $1
     )
     INSERT INTO payment_refunds (charge_key, refund_id, amount, created_at)
     VALUES ($1, $2, $3, $4)
     RETURNING ${REFUND_COLUMNS}`,
    [chargeKey, refundId, amount, now],
  );
}

/** Sets the `status` of a pending refund. A declined one releases its reservation, once. */
export async function updateRefundStatus(db, { refundKey, status }) {
  await db.query(
    `WITH refund AS (
       UPDATE payment_refunds SET status = $2 WHERE id = $1 AND status = 'pending' RETURNING *
     )
     UPDATE payments SET refunded_amount = refunded_amount - refund.amount
     FROM refund WHERE payments.id = refund.charge_key AND refund.status = 'declined'`,
    [refundKey, status],
  );
}

export function listPendingRefunds(db, createdBefore) {
  return db.query(
    `SELECT id AS refund_key FROM payment_refunds WHERE status = 'pending' AND created_at < $1`,
    [createdBefore],
  );
}
