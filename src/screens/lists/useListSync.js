import { useDispatch, useSelector } from 'react-redux';
import { useIsScreenActive } from '../../utils/hooks/useIsScreenActive';
import { selectPendingList } from './store/selectors';
import { syncList } from './store/sync';
import { selectHasStorageError, selectSyncStatus } from './store/syncSlice';
import { usePolling } from './usePolling';

const STORAGE_ERROR = {
  message: "This phone couldn't save your changes. Keep the app open until they sync.",
  isRetryable: true,
};

function selectError(state, listId) {
  const isUnsaved = selectHasStorageError(state) && selectPendingList(state, listId);
  return isUnsaved ? STORAGE_ERROR : selectSyncStatus(state, listId).error;
}

/** Polls `listId` while the screen is active. The result is a request for the screen's banner. */
export function useListSync(listId) {
  const dispatch = useDispatch();
  usePolling(() => dispatch(syncList(listId)), useIsScreenActive());
  return {
    error: useSelector((state) => selectError(state, listId)),
    isRemoved: useSelector((state) => selectSyncStatus(state, listId).isRemoved),
    refetch: () => dispatch(syncList(listId, { isForced: true })),
  };
}
