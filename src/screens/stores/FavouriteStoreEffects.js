import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sessionApi } from '../../utils/session/api';
import { guestFavouriteChanged, selectGuestFavouriteStoreId } from './slice';
import { saveFavouriteStore } from './thunks';

/**
 * Moves a guest's favourite to the account. It tries after each successful read of the user, so a
 * failure is retried and that read cannot overwrite the result.
 */
export function FavouriteStoreEffects() {
  const dispatch = useDispatch();
  const storeId = useSelector(selectGuestFavouriteStoreId);
  const { fulfilledTimeStamp: userReceivedAt } = sessionApi.endpoints.getUser.useQueryState();

  useEffect(() => {
    if (!storeId || !userReceivedAt) return;
    dispatch(saveFavouriteStore(storeId)).catch((error) => {
      if (error.code === 'STORE_NOT_FOUND') dispatch(guestFavouriteChanged(null));
    });
  }, [dispatch, storeId, userReceivedAt]);

  return null;
}
