import { createItemOfferFinder } from '@bilberry/domain';
import { useMemo } from 'react';
import { useStorePromotions } from '../../flyers/useStorePromotions';
import { useFavouriteStore } from '../../stores/useFavouriteStore';

/** Returns the favourite `store`, if any, and `findItemOffers` for its current promotions. */
export function useItemOffers() {
  const { favouriteStoreId, store } = useFavouriteStore();
  const { promotions } = useStorePromotions(favouriteStoreId);
  const findItemOffers = useMemo(() => createItemOfferFinder(promotions), [promotions]);
  return { store, findItemOffers };
}
