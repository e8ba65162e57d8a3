import { api } from '../../utils/http/api';
import { sendRequest } from '../../utils/http/baseQuery';
import { BROWSING_CACHE, ESSENTIAL_CACHE } from '../../utils/http/offlineCache';
import { selectFavouriteStoreId } from './slice';

export const storesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** `params` is `{ lat, lng }` or `{ city }`. */
    searchStores: build.query({
      query: (params) => ({ url: '/stores', params }),
      extraOptions: BROWSING_CACHE,
    }),
    getStore: build.query({
      queryFn(storeId, queryApi) {
        const isFavourite = storeId === selectFavouriteStoreId(queryApi.getState());
        const request = { url: `/stores/${encodeURIComponent(storeId)}` };
        return sendRequest(request, queryApi, isFavourite ? ESSENTIAL_CACHE : BROWSING_CACHE);
      },
    }),
  }),
});
