/** The status at the time `$2`. */
const CURRENT_STATUS = `CASE WHEN status = 'issued' AND expires_at <= $2 THEN 'expired' ELSE status END`;

export async function expirePayTokens(db, userId) {
  await db.query(
    `UPDATE pay_tokens SET status = 'expired' WHERE user_id = $1 AND status = 'issued'`,
    [userId],
  );
}

export function insertPayToken(db, { tokenHash, userId, cardId, expiresAt }) {
  return db.queryRow(
    `INSERT INTO pay_tokens (token_hash, user_id, card_id, expires_at) VALUES ($1, $2, $3, $4)
     RETURNING id, expires_at`,
    [tokenHash, userId, cardId, expiresAt],
  );
}

export function findPayToken(db, { id, userId, now }) {
  return db.queryRow(
    `SELECT id, token_hash, ${CURRENT_STATUS} AS status
     FROM pay_tokens WHERE id = $1 AND user_id = $3`,
    [id, now, userId],
  );
}

/** Returns the token with its card. In a transaction, a second caller waits until that ends. */
export function lockPayToken(db, { tokenHash, now }) {
  return db.queryRow(
    `SELECT pay_tokens.id, pay_tokens.user_id, ${CURRENT_STATUS} AS status, expires_at,
       provider_method_id, brand, last4, exp_month, exp_year
     FROM pay_tokens JOIN wallet_cards ON wallet_cards.id = card_id
     WHERE token_hash = $1
     FOR UPDATE OF pay_tokens`,
    [tokenHash, now],
  );
}

export async function markPayTokenUsed(db, id) {
  await db.query(`UPDATE pay_tokens SET status = 'used' WHERE id = $1`, [id]);
}

export async function deletePayTokensExpiredBefore(db, cutoff) {
  await db.query('DELETE FROM pay_tokens WHERE expires_at < $1', [cutoff]);
}
