import { useDispatch, useSelector } from 'react-redux';
import { useGetListsQuery } from './api';
import { selectAreListsLoaded } from './store/cacheSlice';
import { selectLists } from './store/selectors';
import { retrySyncs } from './store/sync';
import { selectRetryableListIds, selectSyncStatus } from './store/syncSlice';

const selectFirstSyncError = (state) =>
  selectSyncStatus(state, selectRetryableListIds(state)[0]).error;

/** Returns the user's `lists`, undefined until they first load, and a `query` for the banner. */
export function useLists() {
  const dispatch = useDispatch();
  const lists = useSelector(selectLists);
  const isLoaded = useSelector(selectAreListsLoaded);
  const syncError = useSelector(selectFirstSyncError);
  const { error, refetch } = useGetListsQuery();

  const query = {
    error: error ?? syncError,
    refetch: () => Promise.all([refetch(), dispatch(retrySyncs({ isForced: true }))]),
  };
  const isKnown = lists.length > 0 || (isLoaded && !syncError);
  return { lists: isKnown ? lists : undefined, query };
}
