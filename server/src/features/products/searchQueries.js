// OFFSET 0 keeps a subquery from being merged into the join. Each tsquery then reads the index in
// turn, and those that follow a full page never run.

// As a parameter, the limit would make PostgreSQL plan every search anew.
export const PAGE_SIZE = 20;
const MAX_COMPLETION_COUNT = 4;

/** Returns a page of the matches of the first of `rankedQueries`, then of the next. */
export function listRankedProducts(db, rankedQueries) {
  return db.query(
    `SELECT product.*, rank
     FROM unnest($1::tsquery[]) WITH ORDINALITY AS queries (query, rank),
       LATERAL (SELECT id, ean, name, brand, category, image_url FROM products
                WHERE search_keys @@ query AND NOT is_withdrawn
                  AND NOT search_keys @@ ANY(($1::tsquery[])[:rank - 1])
                OFFSET 0) AS product
     LIMIT ${PAGE_SIZE}`,
    [rankedQueries],
  );
}

/** Returns the first `limit` categorised matches of each list in `queryLists`, with `listIndex`. */
export function listCategorisedProducts(db, { queryLists, limit }) {
  return db.query(
    `SELECT list_number - 1 AS list_index, matches.*
     FROM json_array_elements($1) WITH ORDINALITY AS lists (queries, list_number),
       LATERAL (SELECT product.*
                FROM json_array_elements_text(queries) AS query,
                  LATERAL (SELECT name, category, image_url FROM products
                           WHERE search_keys @@ query::tsquery AND NOT is_withdrawn
                             AND category IS NOT NULL
                           OFFSET 0) AS product
                LIMIT $2) AS matches`,
    [JSON.stringify(queryLists), limit],
  );
}

/**
 * Returns a Map from each of `prefixes` to the words of the catalogue that start with it. A prefix
 * that starts no word is left out, and one with more than MAX_COMPLETION_COUNT words maps to null.
 */
export async function findCompletions(db, prefixes) {
  // chr(1114111) is the last code point. Unlike LIKE, a range uses the index for a variable prefix.
  const rows = await db.query(
    `SELECT prefix, CASE WHEN count(*) <= ${MAX_COMPLETION_COUNT} THEN json_agg(word) END AS words
     FROM string_to_table($1, ' ') AS prefix,
       LATERAL (SELECT word FROM product_words WHERE word >= prefix AND word < prefix || chr(1114111)
                ORDER BY word LIMIT ${MAX_COMPLETION_COUNT + 1}) AS completion
     GROUP BY prefix`,
    [prefixes.join(' ')],
  );
  return new Map(rows.map(({ prefix, words }) => [prefix, words]));
}

export async function insertProductWords(db, words) {
  await db.query('INSERT INTO product_words SELECT unnest($1::text[]) ON CONFLICT DO NOTHING', [
    words,
  ]);
}

/** Merges the index's list of recent writes, which every search would otherwise scan until a vacuum. */
export async function flushSearchIndex(db) {
  await db.query("SELECT gin_clean_pending_list('products_search_keys')");
}
