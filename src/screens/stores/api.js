import { api } from '../../utils/http/api';
import { sendRequest } from '../../utils/http/baseQuery';
import { BROWSING_CACHE, ESSENTIAL_CACHE, listCachedResults } from '../../utils/http/offlineCache';
import { selectFavouriteStoreId } from './slice';

export const storesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNearbyStores: build.query({
      query: ({ lat, lng }) => ({ url: '/stores', params: { lat, lng } }),
      extraOptions: BROWSING_CACHE,
    }),
    getCityStores: build.query({
      query: (city) => ({ url: '/stores', params: { city } }),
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

const { getNearbyStores, getCityStores } = storesApi.endpoints;

/** Returns the newest result with stores, for any position. */
export function selectLastNearbyResult(state) {
  return listCachedResults(state, [getNearbyStores]).find(({ items }) => items.length > 0);
}

/** Returns the finder's copy of a store, which has everything but `flyers`. */
export function selectListedStore(state, storeId) {
  return listCachedResults(state, [getNearbyStores, getCityStores])
    .flatMap(({ items }) => items)
    .find((store) => store.id === storeId);
}
