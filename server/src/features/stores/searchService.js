import { splitWords } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { listMatchingStores, listNearestStores } from './searchQueries.js';

function searchLocality(db, locality) {
  const words = splitWords(locality);
  if (words.length === 0) return [];
  return listMatchingStores(db, {
    searchCity: words.join(' '),
    prefixQuery: words.map((word) => `${word}:*`).join(' & '),
  });
}

/** Returns `{ id, revision }` for the stores of `city` or, without it, near `lat` and `lng`. */
export async function searchStores({ db }, { lat, lng, city }) {
  if (city !== undefined) return searchLocality(db, city);
  if (lat === undefined || lng === undefined) {
    const parameter = lat === undefined ? 'lat' : 'lng';
    throw new ApiError('INVALID_REQUEST', { parameter, reason: 'is required without city' });
  }
  return listNearestStores(db, { lat, lng });
}
