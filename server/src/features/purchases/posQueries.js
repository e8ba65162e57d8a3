/** Returns `{ storeId, timezone, cardId }`, or undefined for an unknown store. `cardId` may be null. */
export function findPurchaseReferences(db, { storeCode, cardNumber }) {
  return db.queryRow(
    `SELECT id AS store_id, timezone,
       (SELECT id FROM loyalty_cards WHERE card_number = $2) AS card_id
     FROM stores WHERE store_code = $1`,
    [storeCode, cardNumber],
  );
}

/**
 * Inserts a purchase with its ledger entry and returns `{ id, userId, pointsBalance }`, or undefined
 * if the store already has a purchase with `receiptId`.
 */
export function insertPurchase(db, purchase) {
  return db.queryRow(
    `WITH purchase AS (
       INSERT INTO purchases (store_id, receipt_id, card_id, content_hash, at, store_local_at,
         amount, discount, points, payment_id, lines)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
       ON CONFLICT (store_id, receipt_id) DO NOTHING
       RETURNING id, card_id, points
     )
     SELECT purchase.id, user_id, points_balance
     FROM purchase, append_ledger_entry(card_id, 'purchase', purchase.id::text, points, $12)`,
    [
      purchase.storeId,
      purchase.receiptId,
      purchase.cardId,
      purchase.contentHash,
      purchase.at,
      purchase.storeLocalAt,
      purchase.amount,
      purchase.discount,
      purchase.points,
      purchase.paymentId,
      JSON.stringify(purchase.lines),
      purchase.now,
    ],
  );
}

export function findPurchaseByReceipt(db, { storeCode, receiptId }) {
  return db.queryRow(
    `SELECT id, store_id, card_id, content_hash, amount, points, refunded_amount, refunded_points
     FROM purchases
     WHERE store_id = (SELECT id FROM stores WHERE store_code = $1) AND receipt_id = $2`,
    [storeCode, receiptId],
  );
}

export function findRefund(db, { storeCode, refundId }) {
  return db.queryRow(
    `SELECT refund.id, refund.amount, refund.points, receipt_id, card_id
     FROM purchase_refunds refund JOIN purchases ON purchases.id = purchase_id
     WHERE refund.store_id = (SELECT id FROM stores WHERE store_code = $1) AND refund_id = $2`,
    [storeCode, refundId],
  );
}

/** Inserts a refund and adds it to the purchase's totals. `points` is zero or negative. */
export function insertRefund(db, { purchaseId, refundId, amount, points }) {
  return db.queryRow(
    `WITH purchase AS (
       UPDATE purchases
       SET refunded_amount = refunded_amount + $3, refunded_points = refunded_points - $4
       WHERE id = $1
       RETURNING id, store_id
     )
     INSERT INTO purchase_refunds (purchase_id, store_id, refund_id, amount, points)
     SELECT id, store_id, $2, $3, $4 FROM purchase
     RETURNING id, points`,
    [purchaseId, refundId, amount, points],
  );
}
