export const NEARBY_RADIUS_KM = 50;
export const MAX_NEARBY_STORE_COUNT = 30;
export const EARTH_RADIUS_KM = 6371;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two `{ lat, lng }` points, by the haversine formula. */
export function computeDistanceKm(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  // Rounding can take the value for antipodal points above 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns copies of `stores` with their `distanceKm` from `position`, nearest first. */
export function sortByDistance(stores, position) {
  return stores
    .map((store) => ({ ...store, distanceKm: computeDistanceKm(position, store) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
