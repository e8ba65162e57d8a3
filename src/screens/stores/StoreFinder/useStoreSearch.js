import { computeDistanceKm, NEARBY_RADIUS_KM, sortByDistance } from '@bilberry/domain';
import { useSelector } from 'react-redux';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { selectLastNearbyResult, storesApi } from '../api';

// About 100 m: the server does not learn the exact position, and small movements reuse a result.
const COORDINATE_DECIMALS = 3;

function roundPosition({ lat, lng }) {
  return { lat: lat.toFixed(COORDINATE_DECIMALS), lng: lng.toFixed(COORDINATE_DECIMALS) };
}

/** Until the server answers, the stores found from an earlier position are used, if in range. */
function useNearbyQuery(position) {
  const query = useCachedQuery(
    storesApi.endpoints.getNearbyStores,
    position && roundPosition(position),
    { skip: !position },
  );
  const lastResult = useSelector(selectLastNearbyResult);
  if (query.data || !position || !lastResult) return query;

  const items = lastResult.items.filter(
    (store) => computeDistanceKm(position, store) <= NEARBY_RADIUS_KM,
  );
  return items.length > 0 ? { ...query, data: { items } } : query;
}

/**
 * Returns `{ query, stores }` for `city` or, if that is empty, for `position`. With a `position`,
 * the stores have a `distanceKm` and the nearest is first.
 */
export function useStoreSearch({ city, position }) {
  const nearbyQuery = useNearbyQuery(position);
  const cityQuery = useCachedQuery(storesApi.endpoints.getCityStores, city, { skip: !city });
  const query = city ? cityQuery : nearbyQuery;
  const items = query.data?.items;
  return { query, stores: items && position ? sortByDistance(items, position) : items };
}
