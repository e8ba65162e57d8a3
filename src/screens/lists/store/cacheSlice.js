import { createSlice, original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { limitByJsonLength, MAX_STORED_LENGTHS } from '../../../utils/persistence';
import { isSessionEnd } from '../../../utils/session/slice';
import { listRemoved, syncSucceeded } from './actions';
import { changesQueued } from './pendingSlice';

const INITIAL_STATE = {
  isLoaded: false,
  listsById: {},
  lastEditedListId: null,
  // The server's time minus the phone's.
  clockOffsetMs: 0,
  // By list id, the time of the newest purchase whose receipt notice was dismissed.
  dismissedReceiptTimes: {},
};

/** Keeps the identity of unchanged items, so that their rows do not render again. */
function reuseItems(items, oldItems = []) {
  const oldItemsById = new Map(oldItems.map((item) => [item.id, item]));
  return items.map((item) => {
    const oldItem = oldItemsById.get(item.id);
    return shallowEqual(oldItem, item) ? oldItem : item;
  });
}

function storeResponse(state, { payload: { listId, response, receivedAt } }) {
  if (!response) return;
  const { serverTime, rejectedChanges, ...list } = response;
  const items = reuseItems(list.items, original(state).listsById[listId]?.items);
  state.listsById[listId] = { ...list, items };
  // The response's latency makes the corrected time early, never ahead of the server's.
  state.clockOffsetMs = Date.parse(serverTime) - receivedAt;
}

/** Returns `state` with the most recently changed lists that fit in storage. */
export function limitListCache(state) {
  const entries = Object.entries(state.listsById).sort(
    ([, first], [, second]) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  const recentEntries = limitByJsonLength(entries, MAX_STORED_LENGTHS.listCache);
  return { ...state, listsById: Object.fromEntries(recentEntries) };
}

/** The lists as the server last sent them. Losing this slice loses no edit. */
export const listCacheSlice = createSlice({
  name: 'listCache',
  initialState: INITIAL_STATE,
  reducers: {
    listsLoaded(state) {
      state.isLoaded = true;
    },
    receiptDismissed(state, { payload: { listId, purchaseTime } }) {
      state.dismissedReceiptTimes[listId] = purchaseTime;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncSucceeded, storeResponse)
      .addCase(changesQueued, (state, { payload: { listId } }) => {
        state.lastEditedListId = listId;
      })
      .addCase(listRemoved, (state, { payload: { listId } }) => {
        delete state.listsById[listId];
        delete state.dismissedReceiptTimes[listId];
      })
      .addMatcher(isSessionEnd, () => INITIAL_STATE),
  selectors: {
    selectAreListsLoaded: (state) => state.isLoaded,
    selectCachedLists: (state) => state.listsById,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectDismissedReceiptTime: (state, listId) => state.dismissedReceiptTimes[listId] ?? 0,
    selectLastEditedListId: (state) => state.lastEditedListId,
  },
});

export const { listsLoaded, receiptDismissed } = listCacheSlice.actions;
export const {
  selectAreListsLoaded,
  selectCachedLists,
  selectClockOffsetMs,
  selectDismissedReceiptTime,
  selectLastEditedListId,
} = listCacheSlice.selectors;
