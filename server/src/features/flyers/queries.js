import { STORE_CODES_COLUMN } from '../promotions/adminQueries.js';
import { IS_CURRENT } from '../promotions/queries.js';

const ADMIN_COLUMNS = `id, flyer_code, title, valid_from, valid_to, cover_image_url, pages,
  is_withdrawn, ${STORE_CODES_COLUMN}`;

/** Lists the flyers that end soonest first. With null `storeIds`, only chain-wide ones match. */
export function listFlyersOnDate(db, { date, storeIds }) {
  return db.query(
    `SELECT id, title, valid_from, valid_to, jsonb_array_length(pages) AS page_count,
       coalesce(cover_image_url, pages -> 0 ->> 'imageUrl') AS cover_image_url,
       (SELECT min(price) FROM promotions
        WHERE promotions.id = ANY(promotion_ids) AND ${IS_CURRENT}) AS lowest_price
     FROM flyers WHERE ${IS_CURRENT}
     ORDER BY valid_to, flyer_code`,
    [date, storeIds],
  );
}

/** Returns the flyer with `flyerId`, unless it is withdrawn or excludes the optional `storeId`. */
export function findFlyer(db, { flyerId, storeId }) {
  return db.queryRow(
    `SELECT id, title, valid_from, valid_to, store_ids, pages, promotion_ids FROM flyers
     WHERE id = $1 AND NOT is_withdrawn
       AND ($2::uuid IS NULL OR store_ids IS NULL OR $2 = ANY(store_ids))`,
    [flyerId, storeId],
  );
}

export function findFlyerByCode(db, flyerCode) {
  return db.queryRow(`SELECT ${ADMIN_COLUMNS} FROM flyers WHERE flyer_code = $1`, [flyerCode]);
}

export function listFlyers(db, { after, limit }) {
  return db.query(
    `SELECT ${ADMIN_COLUMNS} FROM flyers WHERE flyer_code > $1 ORDER BY flyer_code LIMIT $2`,
    [after?.flyerCode ?? '', limit],
  );
}

export function upsertFlyer(db, flyer) {
  return db.queryRow(
    `INSERT INTO flyers (flyer_code, title, valid_from, valid_to, store_ids, cover_image_url, pages,
       promotion_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (flyer_code) DO UPDATE SET
       title = $2, valid_from = $3, valid_to = $4, store_ids = $5, cover_image_url = $6, pages = $7,
       promotion_ids = $8, is_withdrawn = false
     RETURNING ${ADMIN_COLUMNS}`,
    [
      flyer.flyerCode,
      flyer.title,
      flyer.validFrom,
      flyer.validTo,
      flyer.storeIds,
      flyer.coverImageUrl,
      JSON.stringify(flyer.pages),
      flyer.promotionIds,
    ],
  );
}

export function markFlyerWithdrawn(db, flyerCode) {
  return db.queryRow('UPDATE flyers SET is_withdrawn = true WHERE flyer_code = $1 RETURNING id', [
    flyerCode,
  ]);
}

export async function deleteFlyersEndedBefore(db, date) {
  await db.query('DELETE FROM flyers WHERE valid_to < $1', [date]);
}
