import { insertNotification } from './queries.js';

/**
 * Stores `{ userId, kind, deduplicationKey, title, body, path }` in the user's inbox, once per
 * `deduplicationKey`. Inside a transaction, pass `{ ...context, db: transaction }`.
 */
export async function createNotification({ db, clock, events }, notification) {
  const row = await insertNotification(db, { ...notification, now: clock.now() });
  if (!row) return;
  db.runAfterCommit(() => events.emitToUsers([notification.userId], 'notification:created', row));
}
