/** Returns the new row, or undefined if `userId` already has one with `deduplicationKey`. */
export function insertNotification(db, { userId, kind, deduplicationKey, title, body, path, now }) {
  return db.queryRow(
    `INSERT INTO notifications (user_id, kind, deduplication_key, title, body, path, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, deduplication_key) DO NOTHING
     RETURNING id, kind, title, body, path, created_at`,
    [userId, kind, deduplicationKey, title, body, path, now],
  );
}
