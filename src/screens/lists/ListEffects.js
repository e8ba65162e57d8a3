import { useDispatch, useSelector } from 'react-redux';
import { selectIsForeground, selectIsOnline } from '../../utils/appStatus';
import { selectIsSignedIn } from '../../utils/session/slice';
import { useGetListsQuery } from './api';
import { retrySyncs } from './store/sync';
import { usePolling } from './usePolling';

/** On every screen, downloads the user's lists for offline use and sends the pending changes. */
export function ListEffects() {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);

  useGetListsQuery(undefined, { skip: !isSignedIn });
  usePolling(() => dispatch(retrySyncs()), isSignedIn && isOnline && isForeground);
  return null;
}
