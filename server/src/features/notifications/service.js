import { chunk } from 'es-toolkit/array';
import { findPreferences } from './preferenceQueries.js';
import { insertNotifications } from './queries.js';

// Keeps each event within the 8,000 bytes of a PostgreSQL NOTIFY payload.
const USERS_PER_EVENT = 150;

/** Signals the phones of `userIds` to refetch their inboxes, once `context.db` has committed. */
export function emitInboxChanged({ db, events }, userIds) {
  db.runAfterCommit(() => {
    for (const ids of chunk(userIds, USERS_PER_EVENT)) events.emitToUsers(ids, 'inbox:changed');
  });
}

/** Stores `notifications` without reading the toggles. Returns the ids of the notified users. */
export async function storeNotifications(context, notifications) {
  const now = context.clock.now();
  const userIds = await insertNotifications(context.db, { notifications, now });
  emitInboxChanged(context, userIds);
  return userIds;
}

/**
 * Stores `{ userId, kind, deduplicationKey, title, body, path }` in the user's inbox, once per
 * `deduplicationKey`, unless the user has turned `kind` off. The kind 'bookings' has no toggle.
 */
export async function createNotification(context, notification) {
  const preferences = await findPreferences(context.db, notification.userId);
  if (preferences[notification.kind] !== false) await storeNotifications(context, [notification]);
}
