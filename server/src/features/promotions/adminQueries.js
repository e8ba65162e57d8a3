/** The codes of the row's `store_ids`, or NULL for every store. */
export const STORE_CODES_COLUMN = `(SELECT array_agg(store_code ORDER BY store_code)
  FROM stores WHERE stores.id = ANY(store_ids)) AS store_codes`;

const PROMOTION_COLUMNS = `id, promotion_code, product_id, label, price, was_price, valid_from,
  valid_to, tags, is_withdrawn, ${STORE_CODES_COLUMN},
  (SELECT ean FROM products WHERE products.id = product_id)`;

export function findPromotionByCode(db, promotionCode) {
  return db.queryRow(`SELECT ${PROMOTION_COLUMNS} FROM promotions WHERE promotion_code = $1`, [
    promotionCode,
  ]);
}

export function listPromotionsByCodes(db, promotionCodes) {
  return db.query(`SELECT ${PROMOTION_COLUMNS} FROM promotions WHERE promotion_code = ANY($1)`, [
    promotionCodes,
  ]);
}

export function listPromotions(db, { after, limit }) {
  return db.query(
    `SELECT ${PROMOTION_COLUMNS} FROM promotions
     WHERE promotion_code > $1 ORDER BY promotion_code LIMIT $2`,
    [after?.promotionCode ?? '', limit],
  );
}

/** Returns a Map from each of `promotionCodes` that exists to its id. */
export async function findPromotionIdsByCode(db, promotionCodes) {
  const rows = await db.query(
    'SELECT promotion_code, id FROM promotions WHERE promotion_code = ANY($1)',
    [promotionCodes],
  );
  return new Map(rows.map(({ promotionCode, id }) => [promotionCode, id]));
}

/** Creates or replaces `promotions`, whose `promotionCode` values must be distinct. */
export async function upsertPromotions(db, promotions) {
  await db.query(
    `INSERT INTO promotions (promotion_code, product_id, label, price, was_price, valid_from,
       valid_to, store_ids, tags)
     SELECT * FROM jsonb_to_recordset($1) AS promotion ("promotionCode" text, "productId" uuid,
       label text, price numeric, "wasPrice" numeric, "validFrom" date, "validTo" date,
       "storeIds" uuid[], tags text[])
     ON CONFLICT (promotion_code) DO UPDATE SET
       product_id = excluded.product_id, label = excluded.label, price = excluded.price,
       was_price = excluded.was_price, valid_from = excluded.valid_from,
       valid_to = excluded.valid_to, store_ids = excluded.store_ids, tags = excluded.tags,
       is_withdrawn = false`,
    [JSON.stringify(promotions)],
  );
}

export function markPromotionWithdrawn(db, promotionCode) {
  return db.queryRow(
    'UPDATE promotions SET is_withdrawn = true WHERE promotion_code = $1 RETURNING id',
    [promotionCode],
  );
}

export async function deletePromotionsEndedBefore(db, date) {
  await db.query('DELETE FROM promotions WHERE valid_to < $1', [date]);
}
