const ORDER_COLUMNS = 'order_id, user_id, fulfilment, status, updated_at';

export async function insertOrderingToken(db, { tokenHash, userId, expiresAt }) {
  await db.query(
    'INSERT INTO ordering_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  );
}

/** Deletes an unexpired token and returns its `{ userId }`. Only one caller can receive it. */
export function consumeOrderingToken(db, { tokenHash, now }) {
  return db.queryRow(
    'DELETE FROM ordering_tokens WHERE token_hash = $1 AND expires_at > $2 RETURNING user_id',
    [tokenHash, now],
  );
}

export async function deleteExpiredOrderingTokens(db, now) {
  await db.query('DELETE FROM ordering_tokens WHERE expires_at <= $1', [now]);
}

/**
 * Returns the stored row, or undefined if the order has another user or a status at least as new.
 * For equal times, the status that is later in `statusSequence` is the newer one.
 */
export function upsertOrder(
  db,
  { orderId, userId, fulfilment, status, updatedAt, statusSequence },
) {
  return db.queryRow(
    `INSERT INTO orders (${ORDER_COLUMNS}) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (order_id) DO UPDATE SET fulfilment = $3, status = $4, updated_at = $5
     WHERE orders.user_id = $2
       AND (orders.updated_at, array_position($6::text[], orders.status))
         < (excluded.updated_at, array_position($6::text[], excluded.status))
     RETURNING ${ORDER_COLUMNS}`,
    [orderId, userId, fulfilment, status, updatedAt, statusSequence],
  );
}

export function findOrder(db, { orderId, userId }) {
  return db.queryRow(`SELECT ${ORDER_COLUMNS} FROM orders WHERE order_id = $1 AND user_id = $2`, [
    orderId,
    userId,
  ]);
}

export function listOrders(db, userId) {
  return db.query(`SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 ORDER BY updated_at`, [
    userId,
  ]);
}
