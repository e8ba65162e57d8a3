import { isOfferValid, resolveHotspots } from '@bilberry/domain';
import { useMemo } from 'react';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { flyersApi } from '../api';
import { useStoreDate } from '../useCurrentOffers';

/** Returns `{ flyer, today, query }`. `flyer` is undefined without data and once it has ended. */
export function useFlyer({ flyerId, storeId }) {
  const query = useCachedQuery(flyersApi.endpoints.getFlyer, { flyerId, storeId });
  const { data } = query;
  const today = useStoreDate(data);
  const flyer = useMemo(() => {
    if (!data || !isOfferValid(data, today)) return undefined;
    const promotions = data.promotions.filter((promotion) => isOfferValid(promotion, today));
    return { ...data, promotions, pages: resolveHotspots(data.pages, promotions) };
  }, [data, today]);
  return { flyer, today, query };
}
