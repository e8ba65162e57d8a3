import {
  selectIsSignedIn,
  selectToken,
  sessionExpired,
  signedIn,
  signedOut,
  tokenRestored,
} from './slice';

export const SESSION_TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKEN_KEY = 'unrevokedSessionToken';

/** The read fails on Android if the keystore was reset, as after restoring a backup. */
function readToken(secureStorage, key) {
  return secureStorage.getItem(key).catch(() => null);
}

/** Reads the token of the persisted user. iOS keeps a token across a reinstall; that one is ignored. */
export function restoreSession() {
  return async (dispatch, getState, { secureStorage }) => {
    if (!selectIsSignedIn(getState())) return;
    const token = await readToken(secureStorage, SESSION_TOKEN_KEY);
    dispatch(token ? tokenRestored(token) : sessionExpired());
  };
}

export function startSession({ token, user }) {
  return async (dispatch, getState, { secureStorage }) => {
    await secureStorage.setItem(SESSION_TOKEN_KEY, token);
    dispatch(signedIn({ token, user }));
  };
}

/** Revokes the session of the last sign-out. Without an answer, the token waits for the next call. */
export function revokePreviousSession() {
  return async (dispatch, getState, { http, secureStorage }) => {
    const token = await readToken(secureStorage, UNREVOKED_TOKEN_KEY);
    if (!token) return;
    try {
      const headers = { Authorization: `Bearer ${token}` };
      await http.request({ method: 'DELETE', url: '/auth/sessions/current', headers });
    } catch (error) {
      if (error.response?.status !== 401) return;
    }
    await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
  };
}

/** Erases the user's data from the phone at once, then revokes the session on the server. */
export function signOut() {
  return async (dispatch, getState, { secureStorage }) => {
    const token = selectToken(getState());
    dispatch(signedOut());
    if (!token) return;
    await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
    await dispatch(revokePreviousSession());
  };
}
