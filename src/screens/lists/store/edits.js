import {
  applyRepeatedAddition,
  getChangeTimestamp,
  isSameListItem,
  MAX_LIST_NAME_LENGTH,
  normalizeListItem,
  sanitizeLine,
} from '@bilberry/domain';
import { selectClockOffsetMs } from './cacheSlice';
import { changesQueued, listQueued } from './pendingSlice';
import { selectList, selectLists, selectPendingList, selectUserId } from './selectors';
import { syncList } from './sync';

/** Returns the id of the new list. */
export function createList(name) {
  return (dispatch, getState, { generateUuid }) => {
    const listId = generateUuid();
    dispatch(listQueued({ listId, name: sanitizeLine(name, MAX_LIST_NAME_LENGTH) }));
    dispatch(syncList(listId));
    return listId;
  };
}

/** Stamps `items`, queues them and starts a sync. An item without `updatedAt` is new. */
function queueChanges(listId, items) {
  return (dispatch, getState) => {
    const state = getState();
    const list = selectList(state, listId);
    if (!list) return [];

    const serverTimeMs = Date.now() + selectClockOffsetMs(state);
    const pendingChanges = selectPendingList(state, listId)?.changes ?? {};
    const changes = items.map((item) => ({
      ...normalizeListItem(item),
      isNew: !item.updatedAt || Boolean(pendingChanges[item.id]?.isNew),
      isPending: true,
      isOverLimit: false,
      updatedBy: selectUserId(state),
      updatedAt: getChangeTimestamp(serverTimeMs, item.updatedAt),
    }));
    dispatch(changesQueued({ listId, name: list.name, changes }));
    dispatch(syncList(listId));
    return changes;
  };
}

/** Sets `fields` on the current state of `items` and returns the changed items. */
export function updateItems(listId, items, fields) {
  return (dispatch, getState) => {
    const currentItems = selectList(getState(), listId)?.items ?? [];
    const updatedItems = items.map((item) => ({
      ...(currentItems.find(({ id }) => id === item.id) ?? item),
      ...fields,
    }));
    return dispatch(queueChanges(listId, updatedItems));
  };
}

/** Takes the aisle and image from the same item on another list, which also works offline. */
function addKnownDetails(addition, lists) {
  if (addition.category) return addition;
  const knownItem = lists
    .flatMap((list) => list.items)
    .find((item) => item.category && isSameListItem(item, addition));
  if (!knownItem) return addition;
  return { ...addition, category: knownItem.category, imageUrl: knownItem.imageUrl };
}

/**
 * Adds `additions`, each `{ text, qty?, note?, productId?, promotionId?, ean?, category?, imageUrl? }`,
 * and returns the changed items. One that is already on the list changes the existing item.
 */
export function addItems(listId, additions) {
  return (dispatch, getState, { generateUuid }) => {
    const currentItems = selectList(getState(), listId)?.items ?? [];
    const changedItems = new Map();
    for (const addition of additions.map(normalizeListItem).filter(({ text }) => text !== '')) {
      const existingItem = [...changedItems.values(), ...currentItems].find((item) =>
        isSameListItem(item, addition),
      );
      const item = existingItem
        ? applyRepeatedAddition(changedItems.get(existingItem.id) ?? existingItem, addition)
        : { ...addKnownDetails(addition, selectLists(getState())), id: generateUuid() };
      changedItems.set(item.id, item);
    }
    return dispatch(queueChanges(listId, [...changedItems.values()]));
  };
}
