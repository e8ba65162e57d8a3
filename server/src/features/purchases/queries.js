const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const PURCHASE_COLUMNS = `purchases.id, store_id, at, amount, discount, points, refunded_amount,
  refunded_points, to_char(store_local_at, 'YYYY-MM-DD') AS store_date,
  to_char(store_local_at, 'HH24:MI') AS store_time,
  (SELECT name FROM stores WHERE stores.id = store_id) AS store_name`;

const SELECT_RECEIPTS = `SELECT ${PURCHASE_COLUMNS}, receipt_id, payment_id, lines
  FROM purchases JOIN loyalty_cards ON loyalty_cards.id = card_id`;

// The newest $2 purchases of user $1 before the key ($3, $4). It reads at most $2 rows per card.
const NEWEST_PURCHASES = `SELECT newest.* FROM loyalty_cards, LATERAL (
    SELECT * FROM purchases WHERE card_id = loyalty_cards.id AND (at, id) < ($3, $4)
    ORDER BY at DESC, id DESC LIMIT $2
  ) newest
  WHERE user_id = $1 ORDER BY at DESC, newest.id DESC LIMIT $2`;

const FIRST_KEY = { at: 'infinity', id: MAX_UUID };

export function listPurchases(db, { userId, after = FIRST_KEY, limit }) {
  return db.query(
    `SELECT ${PURCHASE_COLUMNS} FROM (${NEWEST_PURCHASES}) purchases ORDER BY at DESC, id DESC`,
    [userId, limit, after.at, after.id],
  );
}

/** Returns `{ at, eans }` of the newest `purchaseLimit` purchases, in the catalogue's form. */
export function listRecentPurchaseEans(db, { userId, purchaseLimit }) {
  return db.query(
    `SELECT at, (
       SELECT coalesce(json_agg(coalesce("normalizedEan", ean)), '[]')
       FROM jsonb_to_recordset(lines) AS line (ean text, "normalizedEan" text) WHERE ean <> ''
     ) AS eans
     FROM (${NEWEST_PURCHASES}) purchases ORDER BY at DESC, id DESC`,
    [userId, purchaseLimit, FIRST_KEY.at, FIRST_KEY.id],
  );
}

export function findReceipt(db, { userId, purchaseId }) {
  return db.queryRow(`${SELECT_RECEIPTS} WHERE user_id = $1 AND purchases.id = $2`, [
    userId,
    purchaseId,
  ]);
}

/** Returns purchases with their lines, newest first. Without `since` and `limit`, it returns all. */
export function listReceipts(db, { userId, since = '-infinity', limit }) {
  return db.query(
    `${SELECT_RECEIPTS} WHERE user_id = $1 AND at >= $2
     ORDER BY at DESC, purchases.id DESC LIMIT $3`,
    [userId, since, limit],
  );
}

export function listLineProducts(db, eans) {
  return db.query(
    `SELECT ean, id AS product_id, name AS product_name, image_url
     FROM products WHERE ean = ANY($1)`,
    [eans],
  );
}

/** Returns the totals per 'YYYY-MM' month on the stores' clocks, oldest first, net of refunds. */
export function listMonthlyTotals(db, { userId, since, until }) {
  return db.query(
    `SELECT to_char(store_local_at, 'YYYY-MM') AS month, sum(amount - refunded_amount) AS amount,
       sum(discount - coalesce(round(discount * refunded_amount / nullif(amount, 0), 2), 0))
         AS discount
     FROM purchases JOIN loyalty_cards ON loyalty_cards.id = card_id
     WHERE user_id = $1 AND at BETWEEN $2 AND $3
     GROUP BY 1 ORDER BY 1`,
    [userId, since, until],
  );
}
