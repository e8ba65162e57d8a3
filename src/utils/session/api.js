import { api } from '../http/api';
import { userReceived } from './slice';

async function storeUser(argument, { dispatch, queryFulfilled }) {
  // The caller of the hook displays a failure.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(userReceived(result.data));
}

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUser: build.query({ query: () => ({ url: '/me' }), onQueryStarted: storeUser }),
    updateUser: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: '/me', data: changes }),
      onQueryStarted: storeUser,
    }),
  }),
});

export const { useGetUserQuery, useUpdateUserMutation } = sessionApi;
