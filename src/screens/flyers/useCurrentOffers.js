import { getStoreDateTime, isOfferValid } from '@bilberry/domain';
import { useMemo } from 'react';
import { useNow } from '../../utils/hooks/useNow';
import { useCachedQuery } from '../../utils/http/useCachedQuery';

/** Returns the store's date by the `utcOffsets` of `response`, or undefined without a response. */
export function useStoreDate(response) {
  const now = useNow();
  return response && getStoreDateTime(response, now).date;
}

/**
 * Reads the flyers or promotions of `endpoint` for `storeId`, or for the whole chain without it.
 * `items` is undefined until there is data, and leaves out what has ended since it was cached.
 */
export function useCurrentOffers(endpoint, storeId) {
  const query = useCachedQuery(endpoint, { storeId: storeId ?? undefined });
  const { data } = query;
  const today = useStoreDate(data);
  const items = useMemo(
    () => data?.items.filter((item) => isOfferValid(item, today)),
    [data, today],
  );
  return { items, today, query };
}
