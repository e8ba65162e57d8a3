import { MAX_CHANGES_PER_SYNC } from '@bilberry/domain';
import { nanoid } from '@reduxjs/toolkit';
import { sendRequest } from '../../../utils/http/baseQuery';
import { selectToken } from '../../../utils/session/slice';
import { listRemoved, syncSucceeded } from './actions';
import { listsLoaded, selectCachedLists } from './cacheSlice';
import { listAcknowledged } from './pendingSlice';
import { savePendingLists } from './pendingStorage';
import {
  selectCachedList,
  selectPendingList,
  selectPendingLists,
  selectSendableChanges,
} from './selectors';
import {
  selectRetryableListIds,
  selectSyncStatus,
  syncFailed,
  syncQueued,
  syncStarted,
} from './syncSlice';

function serializeChange(change) {
  const { id, isNew, text, qty, note, done, deleted, updatedAt, productId, promotionId, ean } =
    change;
  return { id, isNew, text, qty, note, done, deleted, updatedAt, productId, promotionId, ean };
}

function postRequest(url, data) {
  return (dispatch, getState, extra) =>
    sendRequest({ method: 'POST', url, data }, { dispatch, getState, extra });
}

/** Creates the list if it is new, then sends `changes`. Returns `{ data }` or `{ error }`. */
function sendChanges(listId, changes, isSuperseded) {
  return async (dispatch, getState) => {
    const { version = 0, updatedAt } = selectCachedList(getState(), listId) ?? {};
    const pendingList = selectPendingList(getState(), listId);
    if (pendingList) await dispatch(savePendingLists());
    if (isSuperseded()) return {};

    if (pendingList?.isNew) {
      const { error } = await dispatch(
        postRequest('/lists', { id: listId, name: pendingList.name }),
      );
      // A conflict means that an earlier attempt succeeded and the user has since left the list.
      if (error && error.code !== 'IDEMPOTENCY_CONFLICT') return { error };
      if (isSuperseded()) return {};
      dispatch(listAcknowledged({ listId }));
    }

    const body = { version, updatedAt, changes: changes.map(serializeChange) };
    return dispatch(postRequest(`/lists/${encodeURIComponent(listId)}/sync`, body));
  };
}

function hasUnsentChanges(state, listId, sentChanges) {
  const sentTimestamps = new Map(sentChanges.map(({ id, updatedAt }) => [id, updatedAt]));
  return selectSendableChanges(state, listId).some(
    ({ id, updatedAt }) => sentTimestamps.get(id) !== updatedAt,
  );
}

/**
 * Sends the pending changes of `listId` and stores the merged list. One sync runs per list: a call
 * during it queues the next one, unless `isForced`, which supersedes it and ignores its response.
 * Resolves to the request's error, if any.
 */
export function syncList(listId, { isForced = false } = {}) {
  return async (dispatch, getState) => {
    const getStatus = () => selectSyncStatus(getState(), listId);
    if (!selectToken(getState())) return undefined;
    if (getStatus().syncId && !isForced) {
      dispatch(syncQueued({ listId }));
      return undefined;
    }

    const syncId = nanoid();
    dispatch(syncStarted({ listId, syncId }));
    // The end of the session and the removal of the list also clear `syncId`.
    const isSuperseded = () => getStatus().syncId !== syncId;
    const sentChanges = selectSendableChanges(getState(), listId).slice(0, MAX_CHANGES_PER_SYNC);
    const { data, error } = await dispatch(sendChanges(listId, sentChanges, isSuperseded));
    if (isSuperseded()) return error;

    if (error) {
      const isRemoved = error.code === 'LIST_NOT_FOUND';
      dispatch(isRemoved ? listRemoved({ listId }) : syncFailed({ listId, error }));
      return error;
    }
    const { isQueued } = getStatus();
    dispatch(syncSucceeded({ listId, sentChanges, response: data, receivedAt: Date.now() }));
    const needsSync = isQueued || hasUnsentChanges(getState(), listId, sentChanges);
    return needsSync ? dispatch(syncList(listId)) : undefined;
  };
}

function syncLists(listIds, options) {
  return (dispatch) =>
    Promise.all([...new Set(listIds)].map((listId) => dispatch(syncList(listId, options))));
}

/** Syncs the lists that have something to send and those whose last sync failed. */
export function retrySyncs(options) {
  return (dispatch, getState) => {
    const state = getState();
    const pendingListIds = Object.keys(selectPendingLists(state)).filter(
      (listId) =>
        !selectCachedList(state, listId) || selectSendableChanges(state, listId).length > 0,
    );
    return dispatch(syncLists([...pendingListIds, ...selectRetryableListIds(state)], options));
  };
}

/**
 * Syncs each list that differs from `summaries`, the result of GET /lists. That result may be out
 * of date when it arrives, so only the syncs add, change or remove a list.
 */
export function reconcileLists(summaries) {
  return async (dispatch, getState) => {
    const cachedLists = selectCachedLists(getState());
    const serverLists = Object.fromEntries(summaries.map((summary) => [summary.id, summary]));
    const staleListIds = Object.keys({ ...cachedLists, ...serverLists }).filter((listId) =>
      ['version', 'updatedAt'].some(
        (field) => cachedLists[listId]?.[field] !== serverLists[listId]?.[field],
      ),
    );
    await dispatch(syncLists(staleListIds));
    if (selectToken(getState())) dispatch(listsLoaded());
  };
}

/**
 * Sends what is pending for `listId`, or rejects with the error. Other requests about the list wait
 * for this, so that the server knows a list created offline and leaving a list loses no edit.
 */
export function flushList(listId) {
  return async (dispatch, getState) => {
    if (!selectPendingList(getState(), listId)) return;
    const error = await dispatch(syncList(listId, { isForced: true }));
    if (error) throw error;
  };
}
