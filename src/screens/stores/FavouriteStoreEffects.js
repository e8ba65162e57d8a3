import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sessionApi } from '../../utils/session/api';
import { selectUser } from '../../utils/session/slice';
import { useNotificationInvitation } from '../notifications/useNotificationInvitation';
import { guestFavouriteChanged, selectGuestFavouriteStoreId } from './slice';
import { saveFavouriteStore } from './thunks';
import { useStore } from './useStore';

/**
 * Returns `scheduleInvitation(storeId)`. The invitation to notifications appears once the store has
 * loaded and the user has a display name, which is the last step of signing up.
 */
function useDeferredInvitation() {
  const [storeId, setStoreId] = useState(null);
  const { data: store } = useStore(storeId);
  const inviteToNotifications = useNotificationInvitation();
  const isReady = useSelector((state) => Boolean(store && selectUser(state)?.displayName));

  const showInvitation = useEffectEvent(() => inviteToNotifications(store));
  useEffect(() => {
    if (isReady) showInvitation().then(() => setStoreId(null));
  }, [isReady]);

  return setStoreId;
}

/**
 * Moves a guest's favourite to the account. It tries after each successful read of the user, so a
 * failure is retried and that read cannot overwrite the result.
 */
export function FavouriteStoreEffects() {
  const dispatch = useDispatch();
  const storeId = useSelector(selectGuestFavouriteStoreId);
  const { fulfilledTimeStamp: userReceivedAt } = sessionApi.endpoints.getUser.useQueryState();
  const scheduleInvitation = useDeferredInvitation();

  useEffect(() => {
    if (!storeId || !userReceivedAt) return;
    dispatch(saveFavouriteStore(storeId))
      .then(() => scheduleInvitation(storeId))
      .catch((error) => {
        if (error.code === 'STORE_NOT_FOUND') dispatch(guestFavouriteChanged(null));
      });
  }, [dispatch, scheduleInvitation, storeId, userReceivedAt]);

  return null;
}
