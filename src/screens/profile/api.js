import { api } from '../../utils/http/api';

const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that the export is neither cached nor refetched.
    exportAccount: build.mutation({ query: () => ({ url: '/me/export' }) }),
    deleteAccount: build.mutation({ query: () => ({ method: 'DELETE', url: '/me' }) }),
  }),
});

export const { useDeleteAccountMutation, useExportAccountMutation } = profileApi;
