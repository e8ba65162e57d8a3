import { api } from '../../utils/http/api';

const profileApi = api.enhanceEndpoints({ addTagTypes: ['DeletionSummary'] }).injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that the export is neither cached nor refetched.
    exportAccount: build.mutation({ query: () => ({ url: '/me/export' }) }),
    /** Returns `{ pointsBalance, sharedLists }`: what the deletion of `userId` would lose. */
    getDeletionSummary: build.query({
      async queryFn(userId, queryApi, extraOptions, sendRequest) {
        const [card, lists] = await Promise.all([
          sendRequest({ url: '/loyalty/card' }),
          sendRequest({ url: '/lists' }),
        ]);
        const error = card.error ?? lists.error;
        if (error) return { error };
        const sharedLists = lists.data.items.filter(
          (list) => list.ownerId === userId && list.memberCount > 1,
        );
        return { data: { pointsBalance: card.data.pointsBalance, sharedLists } };
      },
      providesTags: ['DeletionSummary'],
    }),
    handOverList: build.mutation({
      query: (listId) => ({ method: 'POST', url: `/lists/${listId}/leave` }),
      invalidatesTags: ['DeletionSummary'],
    }),
    deleteAccount: build.mutation({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});

export const {
  useDeleteAccountMutation,
  useExportAccountMutation,
  useGetDeletionSummaryQuery,
  useHandOverListMutation,
} = profileApi;
