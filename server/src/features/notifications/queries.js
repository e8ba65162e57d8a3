function buildStoreNewsInsert(storeCondition) {
  return `WITH recipients AS (
      SELECT id FROM users JOIN notification_preferences ON user_id = id
      WHERE store_news AND id > $1 AND user_id > $1 AND ${storeCondition}
      ORDER BY id LIMIT $2
    ), inserted AS (
      INSERT INTO notifications (user_id, kind, deduplication_key, title, body, path, created_at)
      SELECT id, 'storeNews', $3, $4, $5, $6, $7 FROM recipients
      ON CONFLICT (deduplication_key, user_id) DO NOTHING
      RETURNING user_id
    )
    SELECT ARRAY(SELECT user_id FROM inserted) AS user_ids,
      (SELECT id FROM recipients ORDER BY id DESC LIMIT 1) AS last_user_id`;
}

const INSERT_FOR_CHAIN = buildStoreNewsInsert('true');
const INSERT_FOR_STORES = buildStoreNewsInsert('favourite_store_id = ANY($8)');

/**
 * Inserts each of `notifications` whose user has none with that `deduplicationKey`, and returns
 * the ids of the users who received one.
 */
export async function insertNotifications(db, { notifications, now }) {
  const rows = await db.query(
    `INSERT INTO notifications
       (user_id, kind, deduplication_key, title, body, path, actor_id, created_at)
     SELECT *, $2::timestamptz FROM json_to_recordset($1) AS (
       "userId" uuid, kind text, "deduplicationKey" text, title text, body text, path text,
       "actorId" uuid)
     ON CONFLICT (deduplication_key, user_id) DO NOTHING
     RETURNING user_id`,
    [JSON.stringify(notifications), now],
  );
  return rows.map((row) => row.userId);
}

/**
 * Inserts `message` for the next `limit` users after `afterUserId` who have store news turned on
 * and whose favourite store is one of `storeIds`, or any if that is null.
 * Returns `{ userIds, lastUserId }`: the users who did not have it yet, and the last one selected.
 */
export function insertStoreNews(db, { storeIds, afterUserId, limit, message, now }) {
  const { deduplicationKey, title, body, path } = message;
  const values = [afterUserId, limit, deduplicationKey, title, body, path, now];
  return storeIds
    ? db.queryRow(INSERT_FOR_STORES, [...values, storeIds])
    : db.queryRow(INSERT_FOR_CHAIN, values);
}

/** Returns the ids of the users who had the notification. */
export async function deleteNotificationsByKey(db, deduplicationKey) {
  const rows = await db.query(
    'DELETE FROM notifications WHERE deduplication_key = $1 RETURNING user_id',
    [deduplicationKey],
  );
  return rows.map((row) => row.userId);
}

export async function deleteNotificationsBefore(db, instant) {
  await db.query('DELETE FROM notifications WHERE created_at < $1', [instant]);
}
