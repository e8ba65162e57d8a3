import { flyersApi } from './api';
import { useCurrentOffers } from './useCurrentOffers';

/** Returns `{ flyers, today, query }` for `store`, or for the whole chain without one. */
export function useStoreFlyers(store) {
  const { items = [], today, query } = useCurrentOffers(flyersApi.endpoints.getFlyers, store?.id);
  return { flyers: items, today, query };
}
