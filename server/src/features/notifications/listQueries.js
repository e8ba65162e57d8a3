import { DEFAULT_PREFERENCES } from './preferenceQueries.js';

/**
 * Deletes up to `limit` pending edits that are due at `now`, and returns them as
 * `{ listId, editorId }`.
 */
export function deleteDueEdits(db, { now, limit }) {
  return db.query(
    `DELETE FROM pending_list_edits WHERE (editor_id, list_id) IN (
       SELECT editor_id, list_id FROM pending_list_edits WHERE due_at <= $1
       ORDER BY list_id LIMIT $2)
     RETURNING list_id, editor_id`,
    [now, limit],
  );
}

/**
 * Returns one row per list of `edits` and current member who has list changes turned on, unless
 * that member is the only editor. `unreadId` is their unread notification about the list that was
 * created after `unreadSince`, if any.
 */
export function listEditRecipients(db, { edits, unreadSince }) {
  return db.query(
    `SELECT DISTINCT ON (lists.id, member.user_id)
       lists.id AS list_id, lists.name AS list_name, member.user_id,
       editor.id AS editor_id, editor.display_name AS editor_name,
       count(*) OVER (PARTITION BY lists.id, member.user_id) AS editor_count,
       (SELECT count(*) FROM list_items
        WHERE list_id = lists.id AND NOT done AND NOT deleted) AS open_item_count,
       (SELECT id FROM notifications
        WHERE user_id = member.user_id AND created_at > $2 AND read_at IS NULL
          AND kind = 'lists' AND path = '/lists/' || lists.id LIMIT 1) AS unread_id
     FROM json_to_recordset($1) AS edit ("listId" uuid, "editorId" uuid)
     JOIN lists ON lists.id = edit."listId"
     JOIN users AS editor ON editor.id = edit."editorId"
     JOIN list_members AS member ON member.list_id = lists.id AND member.user_id <> editor.id
     LEFT JOIN notification_preferences AS preferences ON preferences.user_id = member.user_id
     WHERE coalesce(preferences.lists, $3)
     ORDER BY lists.id, member.user_id, editor.display_name DESC`,
    [JSON.stringify(edits), unreadSince, DEFAULT_PREFERENCES.lists],
  );
}

/** Replaces the text of each of `notifications`, which are `{ id, title, body, actorId }`. */
export async function updateNotificationTexts(db, notifications) {
  await db.query(
    `UPDATE notifications SET title = change.title, body = change.body, actor_id = change."actorId"
     FROM json_to_recordset($1) AS change (id uuid, title text, body text, "actorId" uuid)
     WHERE notifications.id = change.id`,
    [JSON.stringify(notifications)],
  );
}
