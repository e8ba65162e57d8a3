// As a join, the toggle makes the planner read the whole chain's preferences for each store.
function buildStoreNewsInsert(storeCondition) {
  return `WITH recipients AS (
      SELECT id FROM users
      WHERE ${storeCondition} AND id > $1
        AND (SELECT store_news FROM notification_preferences WHERE user_id = users.id)
      ORDER BY id LIMIT $2
    ), inserted AS (
      INSERT INTO notifications (user_id, kind, deduplication_key, title, body, path, created_at)
      SELECT id, 'storeNews', $3, $4, $5, $6, $7 FROM recipients
      ON CONFLICT (deduplication_key, user_id) DO NOTHING
      RETURNING user_id
    )
    SELECT ARRAY(SELECT user_id FROM inserted) AS user_ids,
      (SELECT id FROM recipients ORDER BY id OFFSET $2 - 1) AS last_user_id`;
}

const INSERT_FOR_CHAIN = buildStoreNewsInsert('true');
const INSERT_FOR_STORE = buildStoreNewsInsert('favourite_store_id = $8');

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
 * and whose favourite store is `storeId`, or any if that is null.
 * Returns `{ userIds, lastUserId }`: the users who did not have it yet, and the last of a full batch.
 */
export function insertStoreNews(db, { storeId, afterUserId, limit, message, now }) {
  const { deduplicationKey, title, body, path } = message;
  const values = [afterUserId, limit, deduplicationKey, title, body, path, now];
  return storeId
    ? db.queryRow(INSERT_FOR_STORE, [...values, storeId])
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
