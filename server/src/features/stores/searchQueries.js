/** `maxChordLength` is a straight-line distance on the unit sphere. */
export function listNearestStores(db, { lat, lng, maxChordLength, limit }) {
  return db.query(
    `SELECT id, revision
     FROM (SELECT id, revision, store_code, unit_vector <-> to_unit_vector($1, $2) AS chord_length
           FROM stores WHERE NOT is_withdrawn ORDER BY chord_length LIMIT $4) AS nearest
     WHERE chord_length <= $3
     ORDER BY chord_length, store_code`,
    [lat, lng, maxChordLength, limit],
  );
}

/** Returns the stores whose locality matches or, if there is none, whose name or address does. */
export function listMatchingStores(db, { searchCity, prefixQuery, limit }) {
  return db.query(
    `WITH matches AS (
       SELECT id, revision, store_code, name, search_city,
         locality_words @@ $1::tsquery AS is_locality_match
       FROM stores WHERE search_words @@ $1::tsquery AND NOT is_withdrawn)
     SELECT id, revision FROM matches
     WHERE is_locality_match OR NOT EXISTS (SELECT FROM matches WHERE is_locality_match)
     ORDER BY search_city <> $2, NOT starts_with(search_city, $2), search_city, name, store_code
     LIMIT $3`,
    [prefixQuery, searchCity, limit],
  );
}
