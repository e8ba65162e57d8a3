import { flyersApi } from './api';
import { useCurrentOffers } from './useCurrentOffers';

const NO_PROMOTIONS = [];

/**
 * Returns `{ promotions, today, query }` with the promotions that are valid today at `store`, or
 * in every store without one. `promotions` is empty until there is data.
 */
export function useStorePromotions(store) {
  const { items, today, query } = useCurrentOffers(flyersApi.endpoints.getPromotions, store?.id);
  return { promotions: items ?? NO_PROMOTIONS, today, query };
}
