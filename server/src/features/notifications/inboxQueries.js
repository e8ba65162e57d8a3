/** Lists the newest first. Without `limit`, it lists all. */
export function listNotifications(db, { userId, after, limit }) {
  return db.query(
    `SELECT id, kind, title, body, path, created_at, read_at IS NOT NULL AS is_read
     FROM notifications
     WHERE user_id = $1 AND (created_at, id) < ($2, $3)
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [userId, after?.createdAt ?? 'infinity', after?.id, limit],
  );
}

export async function countUnreadNotifications(db, userId) {
  const { count } = await db.queryRow(
    'SELECT count(*) FROM notifications WHERE user_id = $1 AND read_at IS NULL',
    [userId],
  );
  return count;
}

/** Returns undefined if `userId` has no notification with `id`. */
export function updateNotificationReadTime(db, { userId, id, now }) {
  return db.queryRow(
    `UPDATE notifications SET read_at = coalesce(read_at, $3)
     WHERE user_id = $1 AND id = $2 RETURNING id`,
    [userId, id, now],
  );
}

export async function updateInboxReadTime(db, { userId, until, now }) {
  await db.query(
    `UPDATE notifications SET read_at = $3
     WHERE user_id = $1 AND created_at <= $2 AND read_at IS NULL`,
    [userId, until, now],
  );
}
