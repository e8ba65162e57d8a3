import { mergeListChanges } from '@bilberry/domain';
import { sortBy } from 'es-toolkit/array';
import { getListNotificationDueAt } from '../notifications/triggerService.js';
import { resolveChanges } from './changeService.js';
import { listDeletedItems, upsertItems } from './itemQueries.js';
import { findListVersion } from './queries.js';
import { emitListChanged, getList, runListTransaction } from './service.js';

/** Returns the list, or undefined if the caller already has its current version. */
async function pollList(context, { listId, userId, version, updatedAt }) {
  const current = await findListVersion(context.db, { listId, userId });
  const isUnchanged =
    current?.version === version &&
    (!updatedAt || Date.parse(updatedAt) === current.updatedAt.getTime());
  if (isUnchanged) return undefined;
  return { ...(await getList(context, { listId, userId })), rejectedChanges: [] };
}

/** Returns the items of `list` and the deleted items that `changes` refer to. */
async function loadStoredItems(db, list, changes) {
  const listedIds = new Set(list.items.map((item) => item.id));
  const itemIds = changes.map((change) => change.id).filter((id) => !listedIds.has(id));
  if (itemIds.length === 0) return list.items;
  const deletedItems = await listDeletedItems(db, { listId: list.id, itemIds });
  return sortBy([...list.items, ...deletedItems], ['sequenceNumber']);
}

/** Merges the changes into `list`, and saves the result unless `list` is out of date. */
async function applyChanges(context, list, { userId: editorId, changes: requestChanges }) {
  const { db, clock } = context;
  const now = clock.now();
  const changes = await resolveChanges(db, requestChanges, list.items);
  const storedItems = await loadStoredItems(db, list, changes);
  const { changedItems, ...result } = mergeListChanges(storedItems, changes, { editorId, now });
  if (changedItems.length === 0) return { ...list, ...result, isSaved: false };

  const savedList = await upsertItems(db, {
    listId: list.id,
    version: list.version,
    editorId,
    items: changedItems,
    notificationDueAt: list.memberCount > 1 ? getListNotificationDueAt(now) : null,
    now,
  });
  if (!savedList) return { isSaved: false };

  const { version, updatedAt } = savedList;
  const memberIds = list.members.map((member) => member.userId);
  emitListChanged(context, memberIds, { listId: list.id, version });
  return { ...list, ...result, version, updatedAt, isSaved: true };
}

/**
 * The first attempt takes no lock, which saves three round trips. Only a save proves that no other
 * write came between its reads, so any other outcome is decided again under the lock.
 */
async function pushChanges(context, request) {
  const list = await applyChanges(context, await getList(context, request), request);
  if (list.isSaved) return list;
  return runListTransaction(context, request, (transactionContext, lockedList) =>
    applyChanges(transactionContext, lockedList, request),
  );
}

/** Merges `request.changes` and returns the list, or undefined if nothing changed on either side. */
export async function syncList(context, request) {
  const list =
    request.changes.length === 0
      ? await pollList(context, request)
      : await pushChanges(context, request);
  return list && { ...list, serverTime: context.clock.now() };
}
