import { defineBatchedLookup } from '../../clients/batchedLookup.js';

const PRODUCT_COLUMNS = 'id, ean, name, brand, category, image_url, is_withdrawn';

const findProductByKey = defineBatchedLookup(
  { ean: 'text' },
  `SELECT ${PRODUCT_COLUMNS} FROM products WHERE ean = key.ean`,
);

/** Returns the product with the normalised `ean`, withdrawn or not. */
export function findProductByEan(db, ean) {
  return findProductByKey(db, { ean });
}

/** Returns the products with the normalised `eans`, withdrawn or not, in that order. */
export function listProductsByEans(db, eans) {
  // With `ean = ANY($1)`, an import's batch is planned as a scan of the whole table.
  return db.query(
    `SELECT product.* FROM unnest($1::text[]) WITH ORDINALITY AS requested (requested_ean, position),
       LATERAL (SELECT ${PRODUCT_COLUMNS} FROM products WHERE ean = requested_ean LIMIT 1) AS product
     ORDER BY position`,
    [eans],
  );
}

export function listProducts(db, { after, limit }) {
  return db.query(`SELECT ${PRODUCT_COLUMNS} FROM products WHERE ean > $1 ORDER BY ean LIMIT $2`, [
    after?.ean ?? '',
    limit,
  ]);
}

/** Leaves the rows of unchanged products alone, which are most rows of a repeated import. */
export async function upsertProducts(db, products) {
  await db.query(
    `INSERT INTO products AS stored (ean, name, brand, category, image_url, search_keys)
     SELECT * FROM json_to_recordset($1) AS product (ean text, name text, brand text,
       category text, "imageUrl" text, "searchKeys" tsvector)
     ON CONFLICT (ean) DO UPDATE SET
       name = excluded.name, brand = excluded.brand, category = excluded.category,
       image_url = excluded.image_url, search_keys = excluded.search_keys, is_withdrawn = false
     WHERE stored.is_withdrawn
       OR (stored.name, stored.brand, stored.category, stored.image_url, stored.search_keys)
         IS DISTINCT FROM
         (excluded.name, excluded.brand, excluded.category, excluded.image_url, excluded.search_keys)`,
    [JSON.stringify(products)],
  );
}

export function markProductWithdrawn(db, ean) {
  return db.queryRow('UPDATE products SET is_withdrawn = true WHERE ean = $1 RETURNING id', [ean]);
}

/** Refreshes the table's statistics, which discards the plans that were made for its old size. */
export async function analyzeProducts(db) {
  await db.query('ANALYZE (SKIP_LOCKED) products (ean, is_withdrawn)');
}
