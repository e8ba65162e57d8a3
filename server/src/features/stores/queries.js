export const STORE_COLUMNS = `id, store_code, name, address, city, postal_code, lat, lng, timezone,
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

export function upsertStore(db, store) {
  return db.queryRow(
    `INSERT INTO stores (store_code, name, address, city, postal_code, lat, lng, timezone,
       departments, services, opening_hours, special_days, search_city, locality_words, search_words)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT (store_code) DO UPDATE SET
       name = $2, address = $3, city = $4, postal_code = $5, lat = $6, lng = $7, timezone = $8,
       departments = $9, services = $10, opening_hours = $11, special_days = $12,
       search_city = $13, locality_words = $14, search_words = $15, is_withdrawn = false
     RETURNING ${STORE_COLUMNS}`,
    [
      store.storeCode,
      store.name,
      store.address,
      store.city,
      store.postalCode,
      store.lat,
      store.lng,
      store.timezone,
      store.departments,
      store.services,
      JSON.stringify(store.openingHours),
      JSON.stringify(store.specialDays),
      store.searchCity,
      store.localityWords,
      store.searchWords,
    ],
  );
}

export function updateCategoryOrder(db, { storeCode, categories }) {
  return db.queryRow(
    `UPDATE stores SET category_order = $2 WHERE store_code = $1 RETURNING ${STORE_COLUMNS}`,
    [storeCode, categories],
  );
}
