import { STORAGE_KEY_PREFIX } from '../../../utils/persistence';
import { pendingListsRestored, selectPendingListsByUserId } from './pendingSlice';
import { selectUserId } from './selectors';
import { storageWriteSettled } from './syncSlice';

// redux-remember is not used for this key, because its writes cannot be awaited.
const STORAGE_KEY = `${STORAGE_KEY_PREFIX}pendingLists:v1`;

async function readPendingLists(storage) {
  try {
    return JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {};
  } catch (error) {
    console.warn(`Storage key "${STORAGE_KEY}" is unreadable: ${error.message}`);
    return {};
  }
}

export function restorePendingLists() {
  return async (dispatch, getState, { storage }) => {
    const listsByUserId = await readPendingLists(storage);
    dispatch(pendingListsRestored({ userId: selectUserId(getState()), listsByUserId }));
  };
}

/** Never rejects: if the phone's storage is full, sending the changes is what saves them. */
export function savePendingLists() {
  return async (dispatch, getState, { storage }) => {
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify(selectPendingListsByUserId(getState())));
      dispatch(storageWriteSettled({ hasError: false }));
    } catch {
      dispatch(storageWriteSettled({ hasError: true }));
    }
  };
}
