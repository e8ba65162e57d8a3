import {
  EARTH_RADIUS_KM,
  MAX_NEARBY_STORE_COUNT,
  NEARBY_RADIUS_KM,
  splitWords,
} from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { listMatchingStores, listNearestStores } from './searchQueries.js';

const MAX_CHORD_LENGTH = 2 * Math.sin(NEARBY_RADIUS_KM / EARTH_RADIUS_KM / 2);
const MAX_LOCALITY_STORE_COUNT = 500;

function searchLocality(db, locality) {
  const words = splitWords(locality);
  if (words.length === 0) return [];
  return listMatchingStores(db, {
    searchCity: words.join(' '),
    prefixQuery: words.map((word) => `${word}:*`).join(' & '),
    limit: MAX_LOCALITY_STORE_COUNT,
  });
}

/** Returns `{ id, revision }` for the stores of `city` or, without it, near `lat` and `lng`. */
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
    limit: MAX_NEARBY_STORE_COUNT,
  });
}
