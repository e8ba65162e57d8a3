import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { deleteListRow, findList, insertList, lockListRow, updateList } from './queries.js';
import { listMemberIds } from './sharingQueries.js';

/** Tells `userIds` to sync the list. `version` is undefined if they no longer have it. */
export function emitListChanged({ db, events }, userIds, { listId, version }) {
  db.runAfterCommit(() => events.emitToUsers(userIds, 'list:changed', { listId, version }));
}

export async function getList({ db }, { listId, userId }) {
  const list = await findList(db, { listId, userId });
  if (!list) throw new ApiError('LIST_NOT_FOUND', { id: listId });
  return list;
}

/** Calls `runStatements(transactionContext, list)` in a transaction that holds the list's lock. */
export function runListTransaction(context, { listId, userId }, runStatements) {
  return runInTransaction(context, async (transactionContext) => {
    const isLocked = await lockListRow(transactionContext.db, { listId, userId });
    if (!isLocked) throw new ApiError('LIST_NOT_FOUND', { id: listId });
    // A separate statement sees what the previous holder of the lock committed.
    const list = await getList(transactionContext, { listId, userId });
    return runStatements(transactionContext, list);
  });
}

/** Applies `changes`, if any, to a locked list, raises its version and tells its members. */
export async function publishListUpdate(context, listId, changes) {
  const { db, clock } = context;
  const { version } = await updateList(db, { listId, ...changes, now: clock.now() });
  emitListChanged(context, await listMemberIds(db, listId), { listId, version });
}

/** Deletes a locked list and tells its members. */
export async function publishListDeletion(context, listId) {
  emitListChanged(context, await listMemberIds(context.db, listId), { listId });
  await deleteListRow(context.db, listId);
}

export function assertListOwner(list, userId) {
  if (list.ownerId !== userId) throw new ApiError('LIST_OWNER_REQUIRED', { id: list.id });
}

/** Returns `{ list, isReplay }`. */
export async function createList({ db, clock }, { listId, userId, name }) {
  const isInserted = await insertList(db, { listId, userId, name: name.trim(), now: clock.now() });
  const list = await findList(db, { listId, userId });
  if (list?.ownerId !== userId || list.initialName !== name.trim()) {
    throw new IdempotencyConflictError('id', listId);
  }
  return { list, isReplay: !isInserted };
}

export function renameList(context, { listId, userId, name }) {
  return runListTransaction(context, { listId, userId }, async (transactionContext) => {
    await publishListUpdate(transactionContext, listId, { name: name.trim() });
    return getList(transactionContext, { listId, userId });
  });
}

export function deleteList(context, { listId, userId }) {
  return runListTransaction(context, { listId, userId }, async (transactionContext, list) => {
    assertListOwner(list, userId);
    await publishListDeletion(transactionContext, listId);
  });
}
