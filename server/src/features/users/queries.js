const USER_COLUMNS = `id, email, display_name, taste_prefs, favourite_store_id, tutorial_done,
  purchase_suggestions_enabled, created_at`;

export function findUser(db, userId) {
  return db.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findUserByEmail(db, email) {
  return db.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

/** Returns the new row, or undefined if a user with `email` exists. */
export function insertUser(db, { email, now }) {
  return db.queryRow(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [email, now],
  );
}

/** Updates the fields that `changes` defines. A `favouriteStoreId` of null clears the favourite. */
export function updateUser(db, userId, changes) {
  return db.queryRow(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       taste_prefs = coalesce($3, taste_prefs),
       tutorial_done = coalesce($4, tutorial_done),
       purchase_suggestions_enabled = coalesce($5, purchase_suggestions_enabled),
       favourite_store_id = CASE WHEN $6 THEN $7 ELSE favourite_store_id END
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [
      userId,
      changes.displayName,
      changes.tastePrefs,
      changes.tutorialDone,
      changes.purchaseSuggestionsEnabled,
      changes.favouriteStoreId !== undefined,
      changes.favouriteStoreId,
    ],
  );
}

/** Blocks the creation of rows that refer to the user, until the transaction `db` ends. */
export function lockUser(db, userId) {
  return db.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR UPDATE`, [userId]);
}

export async function deleteUser(db, userId) {
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
}
