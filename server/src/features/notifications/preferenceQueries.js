/** Marketing is off until the user turns it on. */
export const DEFAULT_PREFERENCES = { offers: false, storeNews: false, lists: true, orders: true };

export async function findPreferences(db, userId) {
  const preferences = await db.queryRow(
    'SELECT offers, store_news, lists, orders FROM notification_preferences WHERE user_id = $1',
    [userId],
  );
  return preferences ?? DEFAULT_PREFERENCES;
}

/** Stores the toggles that `changes` defines and returns all of them. */
export function upsertPreferences(db, userId, changes) {
  const listToggles = ({ offers, storeNews, lists, orders }) => [offers, storeNews, lists, orders];
  return db.queryRow(
    `INSERT INTO notification_preferences AS stored (user_id, offers, store_news, lists, orders)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET
       offers = coalesce($6, stored.offers),
       store_news = coalesce($7, stored.store_news),
       lists = coalesce($8, stored.lists),
       orders = coalesce($9, stored.orders)
     RETURNING offers, store_news, lists, orders`,
    [userId, ...listToggles({ ...DEFAULT_PREFERENCES, ...changes }), ...listToggles(changes)],
  );
}

export async function upsertPushToken(db, { sessionId, pushToken }) {
  await db.query(
    `INSERT INTO push_tokens (session_id, push_token)
     SELECT id, $2 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (session_id) DO UPDATE SET push_token = $2`,
    [sessionId, pushToken],
  );
}

export async function listPushTokens(db, userId) {
  const rows = await db.query(
    'SELECT push_token FROM push_tokens JOIN sessions ON id = session_id WHERE user_id = $1',
    [userId],
  );
  return rows.map((row) => row.pushToken);
}
