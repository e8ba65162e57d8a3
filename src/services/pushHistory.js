const STORAGE_KEY = 'bilberry:pushHistory';
const MAX_ID_COUNT = 200;

// The rest of a backlog is only in the inbox.
const MAX_NEW_COUNT = 5;

/** Stores the ids of the notifications that reached this phone, so that none is displayed twice. */
export function createPushHistory(storage) {
  return {
    /**
     * Records `notifications`, which are newest first, and returns the unread ones that are new,
     * oldest first. The first call after a sign-in returns none: those predate the session.
     */
    async recordNotifications(notifications) {
      const knownIds = JSON.parse(await storage.getItem(STORAGE_KEY));
      const allIds = new Set([...notifications.map(({ id }) => id), ...(knownIds ?? [])]);
      await storage.setItem(STORAGE_KEY, JSON.stringify([...allIds].slice(0, MAX_ID_COUNT)));
      if (!knownIds) return [];

      return notifications
        .slice(0, MAX_NEW_COUNT)
        .filter(({ id, isRead }) => !isRead && !knownIds.includes(id))
        .reverse();
    },
    clear: () => storage.removeItem(STORAGE_KEY),
  };
}
