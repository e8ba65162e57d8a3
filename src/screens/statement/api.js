import { api, CURSOR_PAGING, getPagedItems } from '../../utils/http/api';
import { BROWSING_CACHE } from '../../utils/http/offlineCache';
import { useCachedQuery } from '../../utils/http/useCachedQuery';

const PURCHASE_CACHING = { providesTags: ['Ledger'], extraOptions: BROWSING_CACHE };

export const statementApi = api.enhanceEndpoints({ addTagTypes: ['Ledger'] }).injectEndpoints({
  endpoints: (build) => ({
    getPurchases: build.infiniteQuery({
      query: ({ pageParam }) => ({ url: '/purchases', params: { cursor: pageParam } }),
      infiniteQueryOptions: CURSOR_PAGING,
      ...PURCHASE_CACHING,
    }),
    getPurchase: build.query({
      query: (purchaseId) => ({ url: `/purchases/${encodeURIComponent(purchaseId)}` }),
      ...PURCHASE_CACHING,
    }),
    getRecentPurchases: build.query({
      query: () => ({ url: '/purchases/recent' }),
      ...PURCHASE_CACHING,
    }),
    getSpendingSummary: build.query({
      query: () => ({ url: '/purchases/summary' }),
      ...PURCHASE_CACHING,
    }),
  }),
});

export function usePurchases() {
  const query = useCachedQuery(statementApi.endpoints.getPurchases);
  return { query, purchases: getPagedItems(query.data) };
}
