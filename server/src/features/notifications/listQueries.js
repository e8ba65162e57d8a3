/**
 * Returns `{ isFirstDue }`, which is true if no other edit has the same `dueAt`, or undefined if
 * `editorId` already has a pending edit of `listId`.
 */
export function insertPendingEdit(db, { listId, editorId, dueAt }) {
  return db.queryRow(
    `INSERT INTO pending_list_edits (list_id, editor_id, due_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING
     RETURNING NOT EXISTS (SELECT FROM pending_list_edits WHERE due_at = $3) AS is_first_due`,
    [listId, editorId, dueAt],
  );
}
