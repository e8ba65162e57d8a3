import { flyersApi } from './api';
import { useCurrentOffers } from './useCurrentOffers';

const NO_PROMOTIONS = [];

/**
 * Returns `{ promotions, today, query }` with the promotions that are valid today at `storeId`, or
 * in every store without one. `promotions` is empty until there is data.
 */
export function useStorePromotions(storeId) {
  const { items, today, query } = useCurrentOffers(flyersApi.endpoints.getPromotions, storeId);
  return { promotions: items ?? NO_PROMOTIONS, today, query };
}
