const COLUMNS = 'id, title, body, store_codes, created_at, sent_at, recipient_count, is_withdrawn';

/** Returns the new row, or undefined if an announcement with `id` exists. */
export function insertAnnouncement(db, { id, title, body, storeCodes, now }) {
  return db.queryRow(
    `INSERT INTO announcements (id, title, body, store_codes, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${COLUMNS}`,
    [id, title, body, storeCodes, now],
  );
}

export function findAnnouncement(db, id) {
  return db.queryRow(`SELECT ${COLUMNS} FROM announcements WHERE id = $1`, [id]);
}

export function lockAnnouncement(db, id) {
  return db.queryRow(
    'SELECT title, body, is_withdrawn FROM announcements WHERE id = $1 FOR UPDATE',
    [id],
  );
}

export function listAnnouncements(db, { after, limit }) {
  return db.query(
    `SELECT ${COLUMNS} FROM announcements WHERE (created_at, id) < ($1, $2)
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    [after?.createdAt ?? 'infinity', after?.id, limit],
  );
}

export async function increaseRecipientCount(db, { id, addedCount }) {
  await db.query('UPDATE announcements SET recipient_count = recipient_count + $2 WHERE id = $1', [
    id,
    addedCount,
  ]);
}

export async function markAnnouncementSent(db, { id, now }) {
  await db.query('UPDATE announcements SET sent_at = $2 WHERE id = $1 AND NOT is_withdrawn', [
    id,
    now,
  ]);
}

export function markAnnouncementWithdrawn(db, id) {
  return db.queryRow('UPDATE announcements SET is_withdrawn = true WHERE id = $1 RETURNING id', [
    id,
  ]);
}
