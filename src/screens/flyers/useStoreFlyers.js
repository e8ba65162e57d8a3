import { flyersApi } from './api';
import { useCurrentOffers } from './useCurrentOffers';

/** Returns `{ flyers, today, query }` for `storeId`, or for the whole chain without one. */
export function useStoreFlyers(storeId) {
  const { items = [], today, query } = useCurrentOffers(flyersApi.endpoints.getFlyers, storeId);
  return { flyers: items, today, query };
}
