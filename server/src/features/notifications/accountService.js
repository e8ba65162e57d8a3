import { listNotifications } from './inboxQueries.js';
import { findPreferences, listPushTokens } from './preferenceQueries.js';

export async function exportNotificationsData(db, userId) {
  return {
    notifications: await listNotifications(db, { userId }),
    notificationPreferences: await findPreferences(db, userId),
    pushTokens: await listPushTokens(db, userId),
  };
}
