/** Returns `{ id, timezone }` of each of `storeIds`, or of every store if that is null. */
export function listStoreTimezones(db, storeIds) {
  return db.query(
    `SELECT id, timezone FROM stores
     WHERE NOT is_withdrawn AND ($1::uuid[] IS NULL OR id = ANY($1))
     ORDER BY id`,
    [storeIds],
  );
}

export function listStoresWithOfferSubscribers(db) {
  return db.query(
    `SELECT id, timezone FROM stores
     WHERE NOT is_withdrawn AND EXISTS (
       SELECT FROM users JOIN notification_preferences ON user_id = users.id
       WHERE offers AND favourite_store_id = stores.id)
     ORDER BY id`,
  );
}
