import { defineBatchedLookup } from '../../clients/batchedLookup.js';

export async function insertChallenge(db, { id, email, codeHash, expiresAt }) {
  await db.query(
    'INSERT INTO sign_in_challenges (id, email, code_hash, expires_at) VALUES ($1, $2, $3, $4)',
    [id, email, codeHash, expiresAt],
  );
}

export function lockUnexpiredChallenge(db, { id, now }) {
  return db.queryRow(
    `SELECT id, email, code_hash, failure_count FROM sign_in_challenges
     WHERE id = $1 AND expires_at > $2 FOR UPDATE`,
    [id, now],
  );
}

export async function incrementFailureCount(db, id) {
  await db.query('UPDATE sign_in_challenges SET failure_count = failure_count + 1 WHERE id = $1', [
    id,
  ]);
}

export async function deleteChallenge(db, id) {
  await db.query('DELETE FROM sign_in_challenges WHERE id = $1', [id]);
}

export async function deleteChallengesByEmail(db, email) {
  await db.query('DELETE FROM sign_in_challenges WHERE email = $1', [email]);
}

export async function deleteExpiredChallenges(db, now) {
  await db.query('DELETE FROM sign_in_challenges WHERE expires_at <= $1', [now]);
}

export async function insertSession(db, { tokenHash, userId, expiresAt }) {
  await db.query('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)', [
    tokenHash,
    userId,
    expiresAt,
  ]);
}

const findSessionByHexHash = defineBatchedLookup(
  { hexHash: 'text' },
  `SELECT id, user_id, expires_at FROM sessions WHERE token_hash = decode(key."hexHash", 'hex')`,
);

export function findSession(db, tokenHash) {
  return findSessionByHexHash(db, { hexHash: tokenHash.toString('hex') });
}

export function listSessions(db, userId) {
  return db.query('SELECT id, expires_at FROM sessions WHERE user_id = $1 ORDER BY expires_at', [
    userId,
  ]);
}

export async function updateSessionExpiry(db, { id, expiresAt }) {
  await db.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [id, expiresAt]);
}

export async function deleteSession(db, id) {
  await db.query('DELETE FROM sessions WHERE id = $1', [id]);
}

export async function deleteExpiredSessions(db, now) {
  await db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
