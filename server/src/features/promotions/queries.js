/** The condition for a promotion or flyer that is valid on the date $1 in all of the stores $2. */
export const IS_CURRENT = `NOT is_withdrawn AND $1 BETWEEN valid_from AND valid_to
  AND (store_ids IS NULL OR store_ids @> $2::uuid[])`;

function buildShopperQuery(condition) {
  return `SELECT promotion.id, label, price, was_price, valid_from, valid_to, promotion.tags,
      product_id, ean, products.name AS product_name, brand, category, image_url
    FROM (SELECT * FROM promotions WHERE ${condition}) AS promotion
    LEFT JOIN products ON products.id = product_id
    ORDER BY category, label, promotion.id`;
}

const CURRENT_PROMOTIONS_QUERY = buildShopperQuery(IS_CURRENT);
const CURRENT_PROMOTIONS_BY_ID_QUERY = buildShopperQuery(`${IS_CURRENT} AND id = ANY($3)`);

/** With null `storeIds`, only chain-wide promotions match. */
export function listPromotionsOnDate(db, { date, storeIds }) {
  return db.query(CURRENT_PROMOTIONS_QUERY, [date, storeIds]);
}

export function findPromotionsOnDate(db, { date, storeIds, promotionIds }) {
  return db.query(CURRENT_PROMOTIONS_BY_ID_QUERY, [date, storeIds, promotionIds]);
}

/** Returns `{ timezone }` of most of `storeIds`, or of most of the chain if `storeIds` is null. */
export function findMostCommonTimezone(db, storeIds) {
  if (!storeIds) {
    return db.queryRow(
      `SELECT timezone FROM stores WHERE NOT is_withdrawn
       GROUP BY timezone ORDER BY count(*) DESC, timezone LIMIT 1`,
    );
  }
  return db.queryRow(
    `SELECT timezone FROM stores WHERE NOT is_withdrawn AND id = ANY($1)
     GROUP BY timezone ORDER BY count(*) DESC, timezone LIMIT 1`,
    [storeIds],
  );
}
