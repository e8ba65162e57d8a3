/** Payments as their shopper sees them. `purchase_id` is NULL until a receipt is on their card. */
const SELECT_USER_PAYMENTS = `
  SELECT payments.id, status, amount, refunded_amount, stores.name AS store_name,
    json_build_object('brand', card_brand, 'last4', card_last4) AS card, payments.created_at,
    purchase.id AS purchase_id, purchase.points
  FROM payments
  JOIN stores ON stores.id = payments.store_id
  LEFT JOIN LATERAL (
    SELECT id, points FROM purchases
    WHERE store_id = payments.store_id AND payment_id = payments.payment_id
      AND card_id IN (SELECT id FROM loyalty_cards WHERE user_id = payments.user_id)
    LIMIT 1
  ) purchase ON true`;

export function findUserPaymentByToken(db, payTokenHash) {
  return db.queryRow(`${SELECT_USER_PAYMENTS} WHERE pay_token_hash = $1`, [payTokenHash]);
}

/** Returns the newest payments of `userId`, or all of them if `limit` is null. */
export function listUserPayments(db, { userId, limit }) {
  return db.query(
    `${SELECT_USER_PAYMENTS} WHERE user_id = $1 ORDER BY payments.created_at DESC LIMIT $2`,
    [userId, limit],
  );
}

export async function unlinkUserPayments(db, userId) {
  await db.query(
    'UPDATE payments SET user_id = NULL, card_brand = NULL, card_last4 = NULL WHERE user_id = $1',
    [userId],
  );
}
