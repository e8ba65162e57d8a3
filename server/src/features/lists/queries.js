import { defineBatchedLookup } from '../../clients/batchedLookup.js';
import { buildMemberCondition, formatInstantSql, SELECT_ITEMS } from './itemQueries.js';

const MEMBER_KEY = { listId: 'uuid', userId: 'uuid' };
const MATCHES_MEMBER_KEY = buildMemberCondition('key."listId"', 'key."userId"');

export const findListVersion = defineBatchedLookup(
  MEMBER_KEY,
  `SELECT version, updated_at FROM lists WHERE ${MATCHES_MEMBER_KEY}`,
);

/** Returns the list with its members in order of joining and its items in order of addition. */
export const findList = defineBatchedLookup(
  MEMBER_KEY,
  `SELECT lists.id, name, coalesce(initial_name, name) AS initial_name, owner_id, version,
     updated_at, member_count, members, items
   FROM lists,
     LATERAL (
       SELECT count(*) AS member_count, json_agg(member) AS members FROM (
         SELECT user_id AS "userId", display_name AS "displayName",
           CASE WHEN user_id = lists.owner_id THEN 'owner' ELSE 'editor' END AS role,
           ${formatInstantSql('joined_at')} AS "joinedAt"
         FROM list_members JOIN users ON users.id = user_id
         WHERE list_id = lists.id ORDER BY sequence_number
       ) member
     ) member_rows,
     LATERAL (
       SELECT coalesce(json_agg(list_item), '[]') AS items FROM (
         ${SELECT_ITEMS}
         WHERE item.list_id = lists.id AND NOT item.deleted ORDER BY item.sequence_number
       ) list_item
     ) item_rows
   WHERE ${MATCHES_MEMBER_KEY}`,
);

export function listUserLists(db, userId) {
  return db.query(
    `SELECT lists.id, name, owner_id, version, lists.updated_at, joined_at, item_count,
       open_item_count, (SELECT count(*) FROM list_members WHERE list_id = lists.id) AS member_count
     FROM list_members JOIN lists ON lists.id = list_id,
       LATERAL (
         SELECT count(*) AS item_count, count(*) FILTER (WHERE NOT done) AS open_item_count
         FROM list_items WHERE list_id = lists.id AND NOT deleted
       ) counts
     WHERE user_id = $1 ORDER BY lists.updated_at DESC, lists.id`,
    [userId],
  );
}

/** Serialises the writes to one list until `transaction` ends. Returns undefined for a non-member. */
export function lockListRow(transaction, { listId, userId }) {
  return transaction.queryRow(
    `SELECT id FROM lists WHERE ${buildMemberCondition('$1', '$2')} FOR NO KEY UPDATE`,
    [listId, userId],
  );
}

/** Locks every list that names `userId`, and returns each one's `{ id, ownerId }`. */
export function lockUserLists(transaction, userId) {
  return transaction.query(
    `SELECT id, owner_id FROM lists
     WHERE id IN (
       SELECT list_id FROM list_members WHERE user_id = $1
       UNION SELECT list_id FROM list_items WHERE added_by = $1 OR updated_by = $1
     )
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Inserts the list and its owner's membership. Returns undefined if `listId` exists. */
export function insertList(db, { listId, userId, name, now }) {
  return db.queryRow(
    `WITH list AS (
       INSERT INTO lists (id, owner_id, name, updated_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (id) DO NOTHING RETURNING id
     )
     INSERT INTO list_members (list_id, user_id, joined_at) SELECT id, $2, $4 FROM list
     RETURNING list_id`,
    [listId, userId, name, now],
  );
}

/** Sets `name` and `ownerId` where they are defined. Always raises the version and returns it. */
export function updateList(db, { listId, name, ownerId, now }) {
  return db.queryRow(
    `UPDATE lists SET name = coalesce($2, name), owner_id = coalesce($3, owner_id),
       initial_name = nullif(coalesce(initial_name, name), coalesce($2, name)),
       version = version + 1, updated_at = $4
     WHERE id = $1 RETURNING version`,
    [listId, name, ownerId, now],
  );
}

export async function deleteListRow(db, listId) {
  await db.query('DELETE FROM lists WHERE id = $1', [listId]);
}
