import { api } from '../http/api';
import { selectUser, userReceived } from './slice';

async function storeUpdatedUser(changes, { dispatch, queryFulfilled }) {
  // The caller of the hook displays a failure.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(userReceived(result.data));
}

/** Discards the response if an update was stored during the request, since it may be older. */
async function storeFetchedUser(argument, { dispatch, getState, queryFulfilled }) {
  const initialUser = selectUser(getState());
  const result = await queryFulfilled.catch(() => null);
  if (result && selectUser(getState()) === initialUser) dispatch(userReceived(result.data));
}

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUser: build.query({ query: () => ({ url: '/me' }), onQueryStarted: storeFetchedUser }),
    updateUser: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: '/me', data: changes }),
      onQueryStarted: storeUpdatedUser,
    }),
  }),
});

export const { useGetUserQuery, useUpdateUserMutation } = sessionApi;
