export function countAttempts(db, { keyHash, now }) {
  return db.queryRow(
    `SELECT count(*) AS attempt_count, min(expires_at) AS first_expires_at
     FROM attempts WHERE key_hash = $1 AND expires_at > $2`,
    [keyHash, now],
  );
}

export async function insertAttempt(db, { keyHash, expiresAt }) {
  await db.query('INSERT INTO attempts (key_hash, expires_at) VALUES ($1, $2)', [
    keyHash,
    expiresAt,
  ]);
}

export async function deleteExpiredAttempts(db, now) {
  await db.query('DELETE FROM attempts WHERE expires_at <= $1', [now]);
}
