import { api } from '../../utils/http/api';
import { BROWSING_CACHE } from '../../utils/http/offlineCache';

// Without a `storeId`, the server answers with what applies in every store.
export const flyersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFlyers: build.query({
      query: ({ storeId }) => ({ url: '/flyers', params: { storeId } }),
      extraOptions: BROWSING_CACHE,
    }),
    getFlyer: build.query({
      query: ({ flyerId, storeId }) => ({
        url: `/flyers/${encodeURIComponent(flyerId)}`,
        params: { storeId },
      }),
      extraOptions: BROWSING_CACHE,
    }),
    getPromotions: build.query({
      query: ({ storeId }) => ({ url: '/promotions', params: { storeId } }),
      extraOptions: BROWSING_CACHE,
    }),
  }),
});
