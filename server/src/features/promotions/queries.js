const IS_VALID_ON_DATE = 'NOT is_withdrawn AND $1 BETWEEN valid_from AND valid_to';

/** The condition for a promotion or flyer that is valid on the date $1 in all of the stores $2. */
export const IS_CURRENT = `${IS_VALID_ON_DATE} AND (store_ids IS NULL OR store_ids @> $2::uuid[])`;

function buildShopperQuery(condition) {
  // Without the LIMIT, the join may be planned as a scan of every product.
  return `SELECT promotion.id, label, price, was_price, valid_from, valid_to, promotion.tags,
      product_id, ean, products.name AS product_name, brand, category, image_url
    FROM (SELECT * FROM promotions WHERE ${condition}) AS promotion
    LEFT JOIN LATERAL (SELECT * FROM products WHERE id = product_id LIMIT 1) AS products ON true
    ORDER BY category, label, promotion.id`;
}

const CURRENT_PROMOTIONS_QUERY = buildShopperQuery(IS_CURRENT);
const CURRENT_PROMOTIONS_BY_ID_QUERY = buildShopperQuery(`${IS_CURRENT} AND id = ANY($3)`);
const CHAIN_AND_LOCAL_PROMOTIONS_QUERY = buildShopperQuery(
  `${IS_VALID_ON_DATE} AND (store_ids IS NULL OR id = ANY($2))`,
);

/** With null `storeIds`, only chain-wide promotions match. */
export function listPromotionsOnDate(db, { date, storeIds }) {
  return db.query(CURRENT_PROMOTIONS_QUERY, [date, storeIds]);
}

export function listPromotionsByIdsOnDate(db, { date, storeIds, promotionIds }) {
  return db.query(CURRENT_PROMOTIONS_BY_ID_QUERY, [date, storeIds, promotionIds]);
}

/** Returns the sorted ids of the promotions of `storeIds` that are not chain-wide. */
export async function listLocalPromotionIds(db, { date, storeIds }) {
  const { ids } = await db.queryRow(
    `SELECT coalesce(json_agg(id ORDER BY id), '[]') AS ids FROM promotions
     WHERE ${IS_VALID_ON_DATE} AND store_ids @> $2::uuid[]`,
    [date, storeIds],
  );
  return ids;
}

/** Returns the chain-wide promotions and those with `localPromotionIds`. */
export function listChainAndLocalPromotions(db, { date, localPromotionIds }) {
  return db.query(CHAIN_AND_LOCAL_PROMOTIONS_QUERY, [date, localPromotionIds]);
}

/** Returns the time zone of most of the chain's stores, or UTC if it has none. */
export async function findChainTimezone(db) {
  const row = await db.queryRow(
    `SELECT timezone FROM stores WHERE NOT is_withdrawn
     GROUP BY timezone ORDER BY count(*) DESC, timezone LIMIT 1`,
  );
  return row?.timezone ?? 'UTC';
}

/** Returns `{ timezone }` of most of `storeIds`. */
export function findMostCommonTimezone(db, storeIds) {
  return db.queryRow(
    `SELECT timezone FROM stores WHERE NOT is_withdrawn AND id = ANY($1)
     GROUP BY timezone ORDER BY count(*) DESC, timezone LIMIT 1`,
    [storeIds],
  );
}
