/** Inserts an entry, updates the balance and returns `{ userId, pointsBalance }`. */
export function insertLedgerEntry(db, { cardId, kind, referenceId, points, now }) {
  return db.queryRow(
    'SELECT user_id, points_balance FROM append_ledger_entry($1, $2, $3, $4, $5)',
    [cardId, kind, referenceId, points, now],
  );
}

export function findLedgerEntry(db, { kind, referenceId }) {
  return db.queryRow('SELECT id FROM ledger_entries WHERE kind = $1 AND reference_id = $2', [
    kind,
    referenceId,
  ]);
}

/** Returns the balance of `cardId`, or that of its primary card if it is linked. */
export async function findPointsBalance(db, cardId) {
  const { pointsBalance } = await db.queryRow(
    `SELECT points_balance FROM loyalty_cards
     WHERE id = (SELECT coalesce(primary_card_id, id) FROM loyalty_cards WHERE id = $1)`,
    [cardId],
  );
  return pointsBalance;
}

/** Returns the non-zero entries of `cardIds`, newest first. Without `limit`, it returns all. */
export function listLedgerEntries(db, { cardIds, after, limit }) {
  return db.query(
    `SELECT entry.id, kind, reference_id, entry.points, at, reason, api_keys.name AS api_key_name
     FROM (
       SELECT * FROM ledger_entries WHERE card_id = ANY($1) AND id < $2 AND points <> 0
       ORDER BY id DESC LIMIT $3
     ) entry
     LEFT JOIN points_adjustments ON kind = 'adjustment' AND points_adjustments.id = reference_id
     LEFT JOIN api_keys ON api_keys.id = api_key_id
     ORDER BY entry.id DESC`,
    [cardIds, after?.id ?? Number.MAX_SAFE_INTEGER, limit],
  );
}

/** Returns the new row, or undefined if `id` is in use. */
export function insertAdjustment(db, { id, cardId, points, reason, apiKeyId }) {
  return db.queryRow(
    `INSERT INTO points_adjustments (id, card_id, points, reason, api_key_id)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [id, cardId, points, reason, apiKeyId],
  );
}

export function findAdjustment(db, id) {
  return db.queryRow('SELECT id, card_id, points, reason FROM points_adjustments WHERE id = $1', [
    id,
  ]);
}

export async function deleteAdjustments(db, cardIds) {
  await db.query('DELETE FROM points_adjustments WHERE card_id = ANY($1)', [cardIds]);
}
