function serializeSlice(state) {
  return JSON.stringify({ version: 1, state });
}

/**
 * Returns the phone's storage, by key, as a previous launch leaves it with the fake services:
 * signed in if there is a `user`, and past the tutorial unless `isFirstLaunch`.
 */
export function buildStoredState({ user, token, isFirstLaunch }) {
  return {
    ...(user && { 'bilberry:session': serializeSlice({ user }), 'secure:sessionToken': token }),
    ...(!isFirstLaunch && { 'bilberry:tutorial': serializeSlice({ isDone: true }) }),
  };
}
