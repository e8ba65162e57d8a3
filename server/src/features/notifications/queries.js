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
