import { api } from '../../utils/http/api';
import { BROWSING_CACHE } from '../../utils/http/offlineCache';

// A scan that gets no answer is added by its barcode, so it need not wait for the default timeout.
const BARCODE_LOOKUP_TIMEOUT_MS = 4000;

export const listsApi = api.enhanceEndpoints({ addTagTypes: ['Lists', 'Ledger'] }).injectEndpoints({
  endpoints: (build) => ({
    getLists: build.query({ query: () => ({ url: '/lists' }), providesTags: ['Lists'] }),
    renameList: build.mutation({
      query: ({ listId, name }) => ({ method: 'PATCH', url: `/lists/${listId}`, data: { name } }),
    }),
    deleteList: build.mutation({
      query: (listId) => ({ method: 'DELETE', url: `/lists/${listId}` }),
    }),
    leaveList: build.mutation({
      query: (listId) => ({ method: 'POST', url: `/lists/${listId}/leave` }),
    }),
    removeListMember: build.mutation({
      query: ({ listId, userId }) => ({
        method: 'DELETE',
        url: `/lists/${listId}/members/${userId}`,
      }),
    }),
    createListInvite: build.mutation({
      query: (listId) => ({ method: 'POST', url: `/lists/${listId}/invites` }),
    }),
    joinList: build.mutation({
      query: (code) => ({ method: 'POST', url: `/invites/${code}/join` }),
    }),
    searchProducts: build.query({ query: (q) => ({ url: '/products', params: { q } }) }),
    getProductByEan: build.query({
      query: (ean) => ({ url: '/products', params: { ean }, timeout: BARCODE_LOOKUP_TIMEOUT_MS }),
    }),
    getRepurchaseSuggestions: build.query({
      query: () => ({ url: '/products/suggestions' }),
      providesTags: ['Ledger'],
      extraOptions: BROWSING_CACHE,
    }),
  }),
});

export const {
  useCreateListInviteMutation,
  useDeleteListMutation,
  useGetListsQuery,
  useJoinListMutation,
  useLeaveListMutation,
  useRemoveListMemberMutation,
  useRenameListMutation,
  useSearchProductsQuery,
} = listsApi;
