import { sessionApi } from '../../utils/session/api';
import { selectIsSignedIn } from '../../utils/session/slice';
import { guestFavouriteChanged } from './slice';

/** Saves `storeId`, or null, in the account or, for a guest, on the phone. A failure rejects. */
export function saveFavouriteStore(storeId) {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      dispatch(guestFavouriteChanged(storeId));
      return;
    }
    const changes = { favouriteStoreId: storeId };
    await dispatch(sessionApi.endpoints.updateUser.initiate(changes, { track: false })).unwrap();
    dispatch(guestFavouriteChanged(null));
  };
}
