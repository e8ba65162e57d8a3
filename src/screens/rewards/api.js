import { api, CURSOR_PAGING, getPagedItems } from '../../utils/http/api';
import { BROWSING_CACHE, ESSENTIAL_CACHE, updateCachedResult } from '../../utils/http/offlineCache';
import { useCachedQuery } from '../../utils/http/useCachedQuery';

/** Caches a new redemption at once, so that its code opens offline even if the refetch fails. */
function storeRedemption(redemption) {
  const query = { endpointName: 'getRedemptions', cache: ESSENTIAL_CACHE };
  return updateCachedResult(query, (result) => {
    const page = result?.pages[0] ?? { items: [] };
    const otherItems = page.items.filter(({ id }) => id !== redemption.id);
    return { pages: [{ ...page, items: [redemption, ...otherItems] }], pageParams: [null] };
  });
}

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
        async onQueryStarted(argument, { dispatch, queryFulfilled }) {
          const response = await queryFulfilled.catch(() => null);
          if (response) dispatch(storeRedemption(response.data));
          dispatch(api.util.invalidateTags(['Ledger', 'Rewards']));
        },
      }),
      cancelRedemption: build.mutation({
        query: (id) => ({ method: 'POST', url: `/redemptions/${id}/cancel`, data: {} }),
        invalidatesTags: ['Ledger'],
      }),
    }),
  });

export const { useCancelRedemptionMutation, useCreateRedemptionMutation } = rewardsApi;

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
