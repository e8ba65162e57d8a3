import { EARTH_RADIUS_KM, MAX_NEARBY_STORE_COUNT, NEARBY_RADIUS_KM } from '@bilberry/domain';
import { defineBatchedLookup } from '../../clients/batchedLookup.js';

// The limits are constants, since a LIMIT parameter makes PostgreSQL plan every search anew.
const MAX_CHORD_LENGTH = 2 * Math.sin(NEARBY_RADIUS_KM / EARTH_RADIUS_KM / 2);
const MAX_LOCALITY_STORE_COUNT = 500;

const findNearestStores = defineBatchedLookup(
  // The scale rounds away values such as 1e-320, which would underflow in to_unit_vector.
  { lat: 'numeric(12, 9)', lng: 'numeric(12, 9)' },
  `SELECT coalesce(json_agg(store), '[]') AS stores FROM (
     SELECT id, revision
     FROM (SELECT id, revision, store_code,
             unit_vector <-> (SELECT to_unit_vector(key.lat, key.lng)) AS chord_length
           FROM stores WHERE NOT is_withdrawn ORDER BY chord_length
           LIMIT ${MAX_NEARBY_STORE_COUNT}) AS nearest
     WHERE chord_length <= ${MAX_CHORD_LENGTH}
     ORDER BY chord_length, store_code
   ) AS store`,
);

export async function listNearestStores(db, { lat, lng }) {
  const { stores } = await findNearestStores(db, { lat, lng });
  return stores;
}

/** Returns the stores whose locality matches or, if there is none, whose name or address does. */
export function listMatchingStores(db, { searchCity, prefixQuery }) {
  return db.query(
    `WITH matches AS (
       SELECT id, revision, store_code, name, search_city,
         locality_words @@ $1::tsquery AS is_locality_match
       FROM stores WHERE search_words @@ $1::tsquery AND NOT is_withdrawn)
     SELECT id, revision FROM matches
     WHERE is_locality_match OR NOT EXISTS (SELECT FROM matches WHERE is_locality_match)
     ORDER BY search_city <> $2, NOT starts_with(search_city, $2), search_city, name, store_code
     LIMIT ${MAX_LOCALITY_STORE_COUNT}`,
    [prefixQuery, searchCity],
  );
}
