const STORE_COLUMNS = `id, store_code, name, address, city, postal_code, lat, lng, timezone,
  departments, services, opening_hours, special_days, category_order, queue_active, is_withdrawn`;

/** Returns the store with `storeId`, unless it is withdrawn. */
export function findStore(db, storeId) {
  return db.queryRow(`SELECT ${STORE_COLUMNS} FROM stores WHERE id = $1 AND NOT is_withdrawn`, [
    storeId,
  ]);
}

/** Returns the store with `storeCode`, withdrawn or not. */
export function findStoreByCode(db, storeCode) {
  return db.queryRow(`SELECT ${STORE_COLUMNS} FROM stores WHERE store_code = $1`, [storeCode]);
}

export function listStoresByIds(db, storeIds) {
  return db.query(`SELECT ${STORE_COLUMNS}, revision FROM stores WHERE id = ANY($1)`, [storeIds]);
}

/** Returns the stores with `storeCodes`, withdrawn or not. */
export function listStoresByCodes(db, storeCodes) {
  return db.query(`SELECT ${STORE_COLUMNS} FROM stores WHERE store_code = ANY($1)`, [storeCodes]);
}

/** Returns a Map from each of `storeCodes` that exists to its id. */
export async function findStoreIdsByCode(db, storeCodes) {
  const rows = await db.query('SELECT store_code, id FROM stores WHERE store_code = ANY($1)', [
    storeCodes,
  ]);
  return new Map(rows.map(({ storeCode, id }) => [storeCode, id]));
}

export function listStores(db, { after, limit }) {
  return db.query(
    `SELECT ${STORE_COLUMNS} FROM stores WHERE store_code > $1 ORDER BY store_code LIMIT $2`,
    [after?.storeCode ?? '', limit],
  );
}

/** Returns `{ id, hasChangedSpecialDays }` for each of `stores`. */
export function upsertStores(db, stores) {
  // The subquery in RETURNING sees the table as it was before the statement.
  return db.query(
    `INSERT INTO stores (store_code, name, address, city, postal_code, lat, lng, timezone,
       departments, services, opening_hours, special_days, search_city, locality_words, search_words)
     SELECT * FROM json_to_recordset($1) AS store ("storeCode" text, name text, address text,
       city text, "postalCode" text, lat float8, lng float8, timezone text, departments text[],
       services text[], "openingHours" jsonb, "specialDays" jsonb, "searchCity" text,
       "localityWords" tsvector, "searchWords" tsvector)
     ON CONFLICT (store_code) DO UPDATE SET
       name = excluded.name, address = excluded.address, city = excluded.city,
       postal_code = excluded.postal_code, lat = excluded.lat, lng = excluded.lng,
       timezone = excluded.timezone, departments = excluded.departments,
       services = excluded.services, opening_hours = excluded.opening_hours,
       special_days = excluded.special_days, search_city = excluded.search_city,
       locality_words = excluded.locality_words, search_words = excluded.search_words,
       is_withdrawn = false
     RETURNING id, special_days <> coalesce(
       (SELECT special_days FROM stores AS previous WHERE previous.id = stores.id), '[]'
     ) AS has_changed_special_days`,
    [JSON.stringify(stores)],
  );
}

export function markStoreWithdrawn(db, storeCode) {
  return db.queryRow('UPDATE stores SET is_withdrawn = true WHERE store_code = $1 RETURNING id', [
    storeCode,
  ]);
}

export async function updateCategoryOrder(db, { storeCode, categories }) {
  await db.query('UPDATE stores SET category_order = $2 WHERE store_code = $1', [
    storeCode,
    categories,
  ]);
}
