export const PRODUCT_COLUMNS = 'id, ean, name, brand, category, image_url, is_withdrawn';

/** Returns the product with the normalised `ean`, withdrawn or not. */
export function findProductByEan(db, ean) {
  return db.queryRow(`SELECT ${PRODUCT_COLUMNS} FROM products WHERE ean = $1`, [ean]);
}

/** Returns the products with the normalised `eans`, withdrawn or not, in no particular order. */
export function listProductsByEans(db, eans) {
  return db.query(`SELECT ${PRODUCT_COLUMNS} FROM products WHERE ean = ANY($1)`, [eans]);
}

export function listMatchingProducts(db, { prefixQuery, limit }) {
  return db.query(
    `SELECT ${PRODUCT_COLUMNS} FROM products
     WHERE search_words @@ $1::tsquery AND NOT is_withdrawn
     ORDER BY length(search_name), search_name LIMIT $2`,
    [prefixQuery, limit],
  );
}

export async function upsertProducts(db, products) {
  await db.query(
    `INSERT INTO products (ean, name, brand, category, image_url, search_name, search_words)
     SELECT * FROM json_to_recordset($1) AS product (ean text, name text, brand text,
       category text, "imageUrl" text, "searchName" text, "searchWords" tsvector)
     ON CONFLICT (ean) DO UPDATE SET
       name = excluded.name, brand = excluded.brand, category = excluded.category,
       image_url = excluded.image_url, search_name = excluded.search_name,
       search_words = excluded.search_words, is_withdrawn = false`,
    [JSON.stringify(products)],
  );
}
