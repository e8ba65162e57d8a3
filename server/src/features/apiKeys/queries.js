export function insertApiKey(db, { keyHash, name, role, storeId }) {
  return db.queryRow(
    'INSERT INTO api_keys (key_hash, name, role, store_id) VALUES ($1, $2, $3, $4) RETURNING id',
    [keyHash, name, role, storeId],
  );
}

export function findActiveApiKey(db, keyHash) {
  return db.queryRow(
    `SELECT api_keys.id, api_keys.name, role, store_id, store_code
     FROM api_keys LEFT JOIN stores ON stores.id = store_id
     WHERE key_hash = $1 AND revoked_at IS NULL`,
    [keyHash],
  );
}

export function listApiKeys(db) {
  return db.query(
    `SELECT api_keys.id, api_keys.name, role, store_code, created_at, revoked_at
     FROM api_keys LEFT JOIN stores ON stores.id = store_id
     ORDER BY created_at`,
  );
}

/** Returns the revoked row, or undefined if no key has `id`. */
export function revokeApiKey(db, id) {
  return db.queryRow(
    `UPDATE api_keys SET revoked_at = coalesce(revoked_at, now()) WHERE id::text = $1
     RETURNING name`,
    [id],
  );
}
