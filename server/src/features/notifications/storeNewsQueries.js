/** Returns `{ flyerIds, specialHours }`, which the subscribers of `storeId` have been sent. */
export async function findSentStoreNews(db, storeId) {
  const row = await db.queryRow(
    'SELECT flyer_ids, special_hours FROM sent_store_news WHERE store_id = $1',
    [storeId],
  );
  return row ?? { flyerIds: [], specialHours: {} };
}

/** Stores the result of `findSentStoreNews`, without the ids of purged flyers. */
export async function upsertSentStoreNews(db, { storeId, flyerIds, specialHours }) {
  await db.query(
    `INSERT INTO sent_store_news (store_id, flyer_ids, special_hours)
     VALUES ($1, ARRAY(SELECT id FROM flyers WHERE id = ANY($2)), $3)
     ON CONFLICT (store_id) DO UPDATE SET
       flyer_ids = excluded.flyer_ids, special_hours = excluded.special_hours`,
    [storeId, flyerIds, JSON.stringify(specialHours)],
  );
}
