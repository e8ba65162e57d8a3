import { Image } from 'expo-image';
import { useEffect } from 'react';
import { getImageUrl } from '../../../utils/images';
import { flyersApi } from '../api';

// Limits the mobile data that a long flyer uses before it is opened.
const PREFETCHED_PAGE_COUNT = 3;

// The viewer refreshes the flyer when it opens.
const QUERY_OPTIONS = { refetchOnFocus: false, refetchOnMountOrArgChange: false };

/** Caches a flyer and its first pages, so that it opens at once and without a connection. */
export function useFlyerPrefetch({ flyerId, storeId }) {
  const { data } = flyersApi.endpoints.getFlyer.useQuery({ flyerId, storeId }, QUERY_OPTIONS);
  const pages = data?.pages;

  useEffect(() => {
    for (const { imageUrl } of pages?.slice(0, PREFETCHED_PAGE_COUNT) ?? []) {
      Image.prefetch(getImageUrl(imageUrl, 'full'), { cachePolicy: 'disk' });
    }
  }, [pages]);
}
