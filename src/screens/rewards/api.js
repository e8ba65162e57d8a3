import { api, CURSOR_PAGING, getPagedItems } from '../../utils/http/api';
import { BROWSING_CACHE, ESSENTIAL_CACHE } from '../../utils/http/offlineCache';
import { useCachedQuery } from '../../utils/http/useCachedQuery';

const rewardsApi = api
  .enhanceEndpoints({ addTagTypes: ['Ledger', 'Redemptions', 'Rewards'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getRewards: build.query({
        query: () => ({ url: '/rewards' }),
        providesTags: ['Rewards'],
        extraOptions: BROWSING_CACHE,
      }),
      getRedemptions: build.infiniteQuery({
        query: ({ pageParam }) => ({ url: '/redemptions', params: { cursor: pageParam } }),
        infiniteQueryOptions: CURSOR_PAGING,
        providesTags: ['Ledger', 'Redemptions'],
        extraOptions: ESSENTIAL_CACHE,
      }),
      createRedemption: build.mutation({
        query: ({ id, reward }) => ({
          method: 'POST',
          url: `/rewards/${reward.id}/redeem`,
          data: { id, pointsCost: reward.pointsCost },
        }),
        invalidatesTags: ['Ledger', 'Rewards'],
      }),
      cancelRedemption: build.mutation({
        query: (id) => ({ method: 'POST', url: `/redemptions/${id}/cancel`, data: {} }),
        invalidatesTags: ['Ledger'],
      }),
    }),
  });

export const { useCancelRedemptionMutation } = rewardsApi;

/** Returns the mutation that creates a redemption. All callers share its last result. */
export function useRedemptionMutation() {
  return rewardsApi.useCreateRedemptionMutation({ fixedCacheKey: 'lastRedemption' });
}

export function useRewards() {
  const query = useCachedQuery(rewardsApi.endpoints.getRewards);
  return { query, rewards: query.data?.items };
}

export function useRedemptions(options) {
  const query = useCachedQuery(rewardsApi.endpoints.getRedemptions, undefined, options);
  const redemptions = getPagedItems(query.data);
  const pendingCount = redemptions?.filter(({ status }) => status === 'pending').length ?? 0;
  return { query, redemptions, pendingCount };
}
