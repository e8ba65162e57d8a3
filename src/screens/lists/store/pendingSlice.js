import { getChangeTimestamp, MAX_LIST_ITEM_COUNT } from '@bilberry/domain';
import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../../../utils/session/slice';
import { listRemoved, syncSucceeded } from './actions';

function getOrCreatePendingList(state, { listId, name }) {
  state.listsByUserId[state.userId] ??= {};
  const pendingLists = state.listsByUserId[state.userId];
  pendingLists[listId] ??= { name, isNew: false, changes: {} };
  return pendingLists[listId];
}

function acknowledgeChange(changes, sentChange, response) {
  const { id } = sentChange;
  const change = changes[id];
  const errorCode = response.rejectedChanges.find((rejection) => rejection.id === id)?.errorCode;

  if (change.updatedAt !== sentChange.updatedAt) {
    // The user edited the item again during the request, and that edit is still to be sent.
    if (!errorCode) change.isNew = false;
  } else if (errorCode === 'CLOCK_SKEW') {
    const serverItem = response.items.find((item) => item.id === id);
    change.updatedAt = getChangeTimestamp(Date.parse(response.serverTime), serverItem?.updatedAt);
  } else if (errorCode === 'LIST_FULL') {
    change.isOverLimit = true;
  } else {
    delete changes[id];
  }
}

function acknowledgeChanges(state, { payload: { listId, sentChanges, response } }) {
  const pendingLists = state.listsByUserId[state.userId];
  if (!pendingLists?.[listId]) return;
  const { changes } = pendingLists[listId];
  for (const sentChange of sentChanges) acknowledgeChange(changes, sentChange, response);

  const remainingChanges = Object.values(changes);
  if (remainingChanges.length === 0) delete pendingLists[listId];
  if (response && response.items.length < MAX_LIST_ITEM_COUNT) {
    for (const change of remainingChanges) change.isOverLimit = false;
  }
}

/**
 * What the server has not acknowledged: `listsByUserId[userId][listId]` is `{ name, isNew, changes }`,
 * where `changes` holds the latest state of each edited item by id. `userId` is the last user who
 * was signed in. The entries of an expired session wait for the same user to sign in again.
 */
export const pendingListsSlice = createSlice({
  name: 'pendingLists',
  initialState: { userId: null, listsByUserId: {} },
  reducers: {
    pendingListsRestored: (state, { payload: { userId, listsByUserId } }) => ({
      userId,
      listsByUserId,
    }),
    listQueued(state, { payload }) {
      getOrCreatePendingList(state, payload).isNew = true;
    },
    listAcknowledged(state, { payload }) {
      getOrCreatePendingList(state, payload).isNew = false;
    },
    changesQueued(state, { payload }) {
      const { changes } = getOrCreatePendingList(state, payload);
      for (const change of payload.changes) changes[change.id] = change;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncSucceeded, acknowledgeChanges)
      .addCase(listRemoved, (state, { payload: { listId } }) => {
        delete state.listsByUserId[state.userId]?.[listId];
      })
      .addCase(signedIn, (state, { payload: { user } }) => {
        state.userId = user.id;
      })
      .addCase(signedOut, (state) => {
        delete state.listsByUserId[state.userId];
      }),
  selectors: { selectPendingListsByUserId: (state) => state.listsByUserId },
});

export const { pendingListsRestored, listQueued, listAcknowledged, changesQueued } =
  pendingListsSlice.actions;
export const { selectPendingListsByUserId } = pendingListsSlice.selectors;
