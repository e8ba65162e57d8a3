import { createSelector } from '@reduxjs/toolkit';
import { selectIsOnline } from '../../../utils/appStatus';
import { selectUser } from '../../../utils/session/slice';
import { selectCachedLists } from './cacheSlice';
import { selectPendingListsByUserId } from './pendingSlice';
import { selectSyncStatus } from './syncSlice';

const NO_PENDING_LISTS = {};

export const selectUserId = (state) => selectUser(state)?.id ?? null;

export const selectPendingLists = (state) =>
  selectPendingListsByUserId(state)[selectUserId(state)] ?? NO_PENDING_LISTS;

export const selectPendingList = (state, listId) => selectPendingLists(state)[listId];

export const selectCachedList = (state, listId) => selectCachedLists(state)[listId];

/** Pending changes are marked on screen only while this is true, so a normal edit shows nothing. */
export const selectIsSyncBlocked = (state, listId) =>
  !selectIsOnline(state) || Boolean(selectSyncStatus(state, listId).error);

/** A new list counts as one change. */
export function selectPendingChangeCount(state) {
  return Object.values(selectPendingLists(state)).reduce(
    (count, { isNew, changes }) => count + Number(isNew) + Object.keys(changes).length,
    0,
  );
}

/** Leaves out the additions that wait for room in a full list. */
export function selectSendableChanges(state, listId) {
  const changes = Object.values(selectPendingList(state, listId)?.changes ?? {});
  return changes.filter((change) => !change.isOverLimit);
}

function applyPendingChanges(items = [], changes = {}) {
  const itemsById = new Map([...items, ...Object.values(changes)].map((item) => [item.id, item]));
  return [...itemsById.values()].filter((item) => !item.deleted);
}

function buildList(listId, cachedList, pendingList, user) {
  if (!user || (!cachedList && !pendingList)) return undefined;
  const list = cachedList ?? {
    id: listId,
    name: pendingList.name,
    ownerId: user.id,
    members: [{ userId: user.id, displayName: user.displayName, role: 'owner' }],
  };
  const items = applyPendingChanges(list.items, pendingList?.changes);
  return { ...list, items, isPending: Boolean(pendingList) };
}

/** Returns the server's list with the pending changes applied, or undefined. */
export const selectList = createSelector(
  [(state, listId) => listId, selectCachedList, selectPendingList, selectUser],
  buildList,
);

/** Sorted by name, so that another member's edit does not move a list. */
export const selectLists = createSelector(
  [selectCachedLists, selectPendingLists, selectUser],
  (cachedLists, pendingLists, user) =>
    Object.keys({ ...cachedLists, ...pendingLists })
      .flatMap((listId) => buildList(listId, cachedLists[listId], pendingLists[listId], user) ?? [])
      .sort((first, second) => first.name.localeCompare(second.name)),
);
