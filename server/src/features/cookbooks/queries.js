const COOKBOOK_COLUMNS = `id, owner_id, name, coalesce(initial_name, name) AS initial_name, ARRAY(
  SELECT recipe_id FROM cookbook_recipes WHERE cookbook_id = cookbooks.id
  ORDER BY added_at DESC, recipe_id
) AS recipe_ids`;

export function listCookbooks(db, userId) {
  return db.query(
    `SELECT ${COOKBOOK_COLUMNS} FROM cookbooks WHERE owner_id = $1 ORDER BY lower_case_name`,
    [userId],
  );
}

export function findCookbook(db, id) {
  return db.queryRow(`SELECT ${COOKBOOK_COLUMNS} FROM cookbooks WHERE id = $1`, [id]);
}

/** Returns `{ cookbookCount, isNameTaken }` over the cookbooks of `userId` other than `id`. */
export function summarizeOtherCookbooks(db, { id, userId, lowerCaseName }) {
  return db.queryRow(
    `SELECT count(*) AS cookbook_count, bool_or(lower_case_name = $3) AS is_name_taken
     FROM cookbooks WHERE id <> $1 AND owner_id = $2`,
    [id, userId, lowerCaseName],
  );
}

/** Returns the new row, or undefined if `id` exists. */
export function insertCookbook(db, { id, userId, name, lowerCaseName }) {
  return db.queryRow(
    `INSERT INTO cookbooks (id, owner_id, name, lower_case_name) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${COOKBOOK_COLUMNS}`,
    [id, userId, name, lowerCaseName],
  );
}

export function updateCookbookName(db, { id, name, lowerCaseName }) {
  return db.queryRow(
    `UPDATE cookbooks
     SET name = $2, lower_case_name = $3, initial_name = coalesce(initial_name, name)
     WHERE id = $1
     RETURNING ${COOKBOOK_COLUMNS}`,
    [id, name, lowerCaseName],
  );
}

export async function deleteCookbook(db, id) {
  await db.query('DELETE FROM cookbooks WHERE id = $1', [id]);
}

export async function insertEntry(db, { id, recipeId, now }) {
  await db.query(
    `INSERT INTO cookbook_recipes (cookbook_id, recipe_id, added_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [id, recipeId, now],
  );
}

export async function deleteEntry(db, { id, recipeId }) {
  await db.query('DELETE FROM cookbook_recipes WHERE cookbook_id = $1 AND recipe_id = $2', [
    id,
    recipeId,
  ]);
}

export async function countEntries(db, userId) {
  const { count } = await db.queryRow(
    `SELECT count(*) FROM cookbook_recipes JOIN cookbooks ON cookbooks.id = cookbook_id
     WHERE owner_id = $1`,
    [userId],
  );
  return count;
}

export function listEntries(db, userId) {
  return db.query(
    `SELECT cookbook_id, recipe_id, title, added_at
     FROM cookbook_recipes
     JOIN cookbooks ON cookbooks.id = cookbook_id
     JOIN recipes ON recipes.id = recipe_id
     WHERE cookbooks.owner_id = $1
     ORDER BY added_at`,
    [userId],
  );
}
