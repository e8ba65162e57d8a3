import { api, CURSOR_PAGING } from '../../utils/http/api';
import { BROWSING_CACHE, ESSENTIAL_CACHE } from '../../utils/http/offlineCache';

/** The tag 'Ledger' marks each result that a ledger entry can change, in other features too. */
export const loyaltyApi = api.enhanceEndpoints({ addTagTypes: ['Ledger'] }).injectEndpoints({
  endpoints: (build) => ({
    getLoyaltyCard: build.query({
      query: () => ({ url: '/loyalty/card' }),
      providesTags: ['Ledger'],
      extraOptions: ESSENTIAL_CACHE,
    }),
    getLedgerEntries: build.infiniteQuery({
      query: ({ pageParam }) => ({ url: '/loyalty/ledger', params: { cursor: pageParam } }),
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Ledger'],
      extraOptions: BROWSING_CACHE,
    }),
    linkLoyaltyCard: build.mutation({
      query: (data) => ({ method: 'POST', url: '/loyalty/linked-cards', data }),
      invalidatesTags: ['Ledger'],
    }),
  }),
});

export const { useLinkLoyaltyCardMutation } = loyaltyApi;
