import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

/** The payload is `{ token, user }`. */
export const signedIn = createAction('session/signedIn');
/** The user signed out or deleted the account. Slices erase all of the user's data. */
export const signedOut = createAction('session/signedOut');
/** The server answered 401. Slices hide the user's data, but keep changes that are not synced. */
export const sessionExpired = createAction('session/expired');
export const isSessionEnd = isAnyOf(signedOut, sessionExpired);

/** Persisted, so that the user is known after a cold start without a connection. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null },
  reducers: {
    userReceived(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => ({ user: payload.user }))
      .addMatcher(isSessionEnd, () => ({ user: null })),
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
  },
});

/** Not persisted with the other slices: the token belongs in secure storage. */
export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState: { token: null },
  reducers: { tokenRestored: (state, { payload: token }) => ({ token }) },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => ({ token: payload.token }))
      .addMatcher(isSessionEnd, () => ({ token: null })),
  selectors: { selectToken: (state) => state.token },
});

export const { userReceived } = sessionSlice.actions;
export const { selectUser, selectIsSignedIn } = sessionSlice.selectors;
export const { tokenRestored } = credentialsSlice.actions;
export const { selectToken } = credentialsSlice.selectors;
