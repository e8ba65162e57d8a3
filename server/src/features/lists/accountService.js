import { listItemsAddedBy } from './itemQueries.js';
import { listUserLists, lockUserLists } from './queries.js';
import { publishListDeletion, publishListUpdate } from './service.js';
import { deleteMember } from './sharingQueries.js';

export async function exportListsData(db, userId) {
  const lists = await listUserLists(db, userId);
  return {
    lists: lists.map(({ id, name, ownerId, joinedAt }) => ({
      id,
      name,
      role: ownerId === userId ? 'owner' : 'editor',
      joinedAt,
    })),
    listItems: await listItemsAddedBy(db, userId),
  };
}

/** Raises the version of every list that shows the user's name. `context.db` is a transaction. */
export async function publishDisplayNameChange(context, userId) {
  for (const { id: listId } of await lockUserLists(context.db, userId)) {
    await publishListUpdate(context, listId);
  }
}

/** Deletes the user's own lists. On other lists their items stay, and the foreign keys become NULL. */
export async function deleteListsData(context, userId) {
  for (const { id: listId, ownerId } of await lockUserLists(context.db, userId)) {
    if (ownerId === userId) {
      await publishListDeletion(context, listId);
    } else {
      await deleteMember(context.db, { listId, userId });
      await publishListUpdate(context, listId);
    }
  }
}
