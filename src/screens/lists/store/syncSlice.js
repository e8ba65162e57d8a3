import { createSlice } from '@reduxjs/toolkit';
import { isSessionEnd } from '../../../utils/session/slice';
import { listRemoved, syncSucceeded } from './actions';

const INITIAL_STATE = { statusByListId: {}, hasStorageError: false };
const IDLE_STATUS = {};

/**
 * Per list: the `syncId` of the running sync, `isQueued` if another must follow it, and the outcome
 * of the last one, which is an `error` or `isRemoved`.
 */
export const listSyncSlice = createSlice({
  name: 'listSync',
  initialState: INITIAL_STATE,
  reducers: {
    syncStarted({ statusByListId }, { payload: { listId, syncId } }) {
      statusByListId[listId] = { ...statusByListId[listId], syncId, isQueued: false };
    },
    syncQueued({ statusByListId }, { payload: { listId } }) {
      statusByListId[listId].isQueued = true;
    },
    syncFailed({ statusByListId }, { payload: { listId, error } }) {
      statusByListId[listId] = { error };
    },
    storageWriteSettled(state, { payload: { hasError } }) {
      state.hasStorageError = hasError;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncSucceeded, ({ statusByListId }, { payload: { listId } }) => {
        delete statusByListId[listId];
      })
      .addCase(listRemoved, ({ statusByListId }, { payload: { listId } }) => {
        statusByListId[listId] = { isRemoved: true };
      })
      .addMatcher(isSessionEnd, () => INITIAL_STATE),
  selectors: {
    selectSyncStatus: (state, listId) => state.statusByListId[listId] ?? IDLE_STATUS,
    selectRetryableListIds: ({ statusByListId }) =>
      Object.keys(statusByListId).filter((listId) => statusByListId[listId].error?.isRetryable),
    selectHasStorageError: (state) => state.hasStorageError,
  },
});

export const { syncStarted, syncQueued, syncFailed, storageWriteSettled } = listSyncSlice.actions;
export const { selectSyncStatus, selectRetryableListIds, selectHasStorageError } =
  listSyncSlice.selectors;
