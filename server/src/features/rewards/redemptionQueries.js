const SELECT_REDEMPTIONS = `SELECT redemptions.id, user_id, reward_id, reward_code, reward_name,
    image_url, points, redemption_code, status, status = 'pending' AS is_pending, failure_reason,
    scan_id, scan_store_id, at, expires_at, settled_at
  FROM redemptions JOIN rewards ON rewards.id = reward_id`;

/** Returns the new row, or undefined if `redemptionCode` is in use. */
export function insertRedemption(db, { id, userId, reward, redemptionCode, at, expiresAt }) {
  return db.queryRow(
    `INSERT INTO redemptions
       (id, user_id, reward_id, reward_name, points, redemption_code, at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (redemption_code) DO NOTHING
     RETURNING id`,
    [id, userId, reward.id, reward.name, reward.pointsCost, redemptionCode, at, expiresAt],
  );
}

export function findRedemption(db, id) {
  return db.queryRow(`${SELECT_REDEMPTIONS} WHERE redemptions.id = $1`, [id]);
}

export function findRedemptionByCode(db, redemptionCode) {
  return db.queryRow(`${SELECT_REDEMPTIONS} WHERE redemption_code = $1`, [redemptionCode]);
}

/** Returns the pending redemptions, then the others, each newest first. `limit` is optional. */
export function listRedemptions(db, { userId, after, limit }) {
  return db.query(
    `${SELECT_REDEMPTIONS}
     WHERE user_id = $1
       AND ($2::boolean IS NULL OR (status = 'pending', at, redemptions.id) < ($2, $3, $4))
     ORDER BY is_pending DESC, at DESC, redemptions.id DESC LIMIT $5`,
    [userId, after?.isPending, after?.at, after?.id, limit],
  );
}

export function listExpiredRedemptions(db, now) {
  return db.query("SELECT id FROM redemptions WHERE status = 'pending' AND expires_at <= $1", [
    now,
  ]);
}

/** Sets the final `status` of a pending redemption. Returns undefined if it already has one. */
export function settleRedemption(db, { id, status, failureReason, scanId, scanStoreId, now }) {
  return db.queryRow(
    `UPDATE redemptions
     SET status = $2, failure_reason = $3, scan_id = $4, scan_store_id = $5, settled_at = $6
     WHERE id = $1 AND status = 'pending'
     RETURNING user_id, points`,
    [id, status, failureReason, scanId, scanStoreId, now],
  );
}
