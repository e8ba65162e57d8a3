/**
 * Lists the next `limit` users after `afterUserId` who have offers turned on for `storeId` and
 * have had no offer message on `date`, each with the open items of all of their lists.
 * The subqueries keep the planner from reading the whole chain's rows for each store.
 */
export function listOfferSubscribers(db, { storeId, date, afterUserId, limit }) {
  return db.query(
    `SELECT users.id, taste_prefs, coalesce(promotion_ids, '{}') AS sent_promotion_ids,
       (SELECT coalesce(json_agg(json_build_object(
          'text', text, 'productId', product_id, 'promotionId', promotion_id)), '[]')
        FROM list_members JOIN list_items USING (list_id)
        WHERE list_members.user_id = users.id AND NOT done AND NOT deleted) AS open_items
     FROM users
     LEFT JOIN LATERAL (SELECT * FROM sent_offers WHERE user_id = users.id LIMIT 1) AS sent ON true
     WHERE favourite_store_id = $1 AND users.id > $3 AND (sent_on IS NULL OR sent_on < $2)
       AND (SELECT offers FROM notification_preferences WHERE user_id = users.id)
     ORDER BY users.id LIMIT $4`,
    [storeId, date, afterUserId, limit],
  );
}

/** Adds the `promotionIds` of each of `records` to those sent to its `userId`, minus ended ones. */
export async function upsertSentOffers(db, { records, date }) {
  await db.query(
    `INSERT INTO sent_offers (user_id, promotion_ids, sent_on)
     SELECT *, $2::date FROM json_to_recordset($1) AS ("userId" uuid, "promotionIds" uuid[])
     ON CONFLICT (user_id) DO UPDATE SET
       sent_on = $2,
       promotion_ids = excluded.promotion_ids || ARRAY(
         SELECT id FROM promotions WHERE id = ANY(sent_offers.promotion_ids) AND valid_to >= $2)`,
    [JSON.stringify(records), date],
  );
}
