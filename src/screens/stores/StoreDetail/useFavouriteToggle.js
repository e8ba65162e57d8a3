import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useSubmission } from '../../../utils/http/useSubmission';
import { selectIsSignedIn } from '../../../utils/session/slice';
import { useNotificationInvitation } from '../../notifications/useNotificationInvitation';
import { selectFavouriteStoreId } from '../slice';
import { saveFavouriteStore } from '../thunks';

/** `favouriteUpdate.submit(isFavourite)` saves the choice, which shows while it is pending. */
export function useFavouriteToggle(store) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const inviteToNotifications = useNotificationInvitation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const savedValue = useSelector((state) => selectFavouriteStoreId(state) === store?.id);
  const [submittedValue, setSubmittedValue] = useState(false);

  const favouriteUpdate = useSubmission(async (isFavourite) => {
    setSubmittedValue(isFavourite);
    haptics.signalSelection();
    await dispatch(saveFavouriteStore(isFavourite ? store.id : null));
    showToast({ message: `${store.name} is ${isFavourite ? 'now' : 'no longer'} your favourite` });
    if (isFavourite && isSignedIn) inviteToNotifications(store);
  });

  return { isFavourite: favouriteUpdate.isPending ? submittedValue : savedValue, favouriteUpdate };
}
