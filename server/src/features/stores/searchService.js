import { splitWords } from '@bilberry/domain';
import { buildPrefixQuery } from '../../clients/textSearch.js';
import { ApiError } from '../../errors/ApiError.js';
import { listMatchingStores, listNearestStores } from './searchQueries.js';

const EARTH_RADIUS_KM = 6371;
const MAX_DISTANCE_KM = 50;
const MAX_CHORD_LENGTH = 2 * Math.sin(MAX_DISTANCE_KM / EARTH_RADIUS_KM / 2);
const MAX_NEAREST_STORE_COUNT = 30;
const MAX_LOCALITY_STORE_COUNT = 500;

function searchLocality(db, locality) {
  const words = splitWords(locality);
  if (words.length === 0) return [];
  return listMatchingStores(db, {
    searchCity: words.join(' '),
    prefixQuery: buildPrefixQuery(words),
    limit: MAX_LOCALITY_STORE_COUNT,
  });
}

/** Finds the stores of the locality `city` or, without it, those nearest to `lat` and `lng`. */
export async function searchStores({ db }, { lat, lng, city }) {
  if (city !== undefined) return searchLocality(db, city);
  if (lat === undefined || lng === undefined) {
    const parameter = lat === undefined ? 'lat' : 'lng';
    throw new ApiError('INVALID_REQUEST', { parameter, reason: 'is required without city' });
  }
  return listNearestStores(db, {
    lat,
    lng,
    maxChordLength: MAX_CHORD_LENGTH,
    limit: MAX_NEAREST_STORE_COUNT,
  });
}
