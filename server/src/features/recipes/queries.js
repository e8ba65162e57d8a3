const RECIPE_COLUMNS = `id, external_id, owner_id, title, servings, ingredients, steps, tips, tags,
  photo_url, updated_at,
  (SELECT photo.id FROM recipe_photos photo WHERE photo.recipe_id = recipes.id) AS photo_id`;

const CONTENT_COLUMNS = 'title, servings, ingredients, steps, tips, tags, photo_url, updated_at';
const CONTENT_PARAMETERS = '$1, $2, $3, $4, $5, $6, $7, $8';

function listContentValues({ title, servings, ingredients, steps, tips, tags, photoUrl, now }) {
  return [title, servings, JSON.stringify(ingredients), steps, tips, tags, photoUrl, now];
}

export function upsertPublishedRecipe(db, recipe) {
  return db.queryRow(
    `INSERT INTO recipes (${CONTENT_COLUMNS}, external_id) VALUES (${CONTENT_PARAMETERS}, $9)
     ON CONFLICT (external_id) DO UPDATE SET (${CONTENT_COLUMNS}) = (${CONTENT_PARAMETERS})
     RETURNING ${RECIPE_COLUMNS}`,
    [...listContentValues(recipe), recipe.externalId],
  );
}

/** Returns the row, or undefined if `recipe.id` exists and `recipe.userId` does not own it. */
export function upsertPersonalRecipe(db, recipe) {
  return db.queryRow(
    `INSERT INTO recipes (${CONTENT_COLUMNS}, id, owner_id) VALUES (${CONTENT_PARAMETERS}, $9, $10)
     ON CONFLICT (id) DO UPDATE SET (${CONTENT_COLUMNS}) = (${CONTENT_PARAMETERS})
       WHERE recipes.owner_id = $10
     RETURNING ${RECIPE_COLUMNS}`,
    [...listContentValues(recipe), recipe.id, recipe.userId],
  );
}

export async function countPersonalRecipes(db, userId) {
  const { count } = await db.queryRow('SELECT count(*) FROM recipes WHERE owner_id = $1', [userId]);
  return count;
}

/** `userId` is null for a guest. */
export function findVisibleRecipe(db, { id, userId }) {
  return db.queryRow(
    `SELECT ${RECIPE_COLUMNS} FROM recipes WHERE id = $1 AND (owner_id IS NULL OR owner_id = $2)`,
    [id, userId],
  );
}

/** Like `findVisibleRecipe`, and prevents the recipe's deletion until `transaction` ends. */
export function lockVisibleRecipe(transaction, { id, userId }) {
  return transaction.queryRow(
    `SELECT ${RECIPE_COLUMNS} FROM recipes WHERE id = $1 AND (owner_id IS NULL OR owner_id = $2)
     FOR KEY SHARE`,
    [id, userId],
  );
}

export function findPublishedRecipe(db, externalId) {
  return db.queryRow(`SELECT ${RECIPE_COLUMNS} FROM recipes WHERE external_id = $1`, [externalId]);
}

export function listPublishedRecipes(db, { after, limit }) {
  return db.query(
    `SELECT ${RECIPE_COLUMNS} FROM recipes WHERE external_id > $1 ORDER BY external_id LIMIT $2`,
    [after?.externalId ?? '', limit],
  );
}

/** Returns the recipes that `userId` wrote or saved to a cookbook, most recent first. */
export function listLibraryRecipes(db, userId) {
  return db.query(
    `WITH library AS (
       SELECT id, max(at) AS at FROM (
         SELECT id, updated_at AS at FROM recipes WHERE owner_id = $1
         UNION ALL
         SELECT recipe_id, added_at FROM cookbook_recipes
         WHERE cookbook_id IN (SELECT id FROM cookbooks WHERE owner_id = $1)
       ) AS entries GROUP BY id
     )
     SELECT ${RECIPE_COLUMNS} FROM library JOIN recipes USING (id) ORDER BY library.at DESC, id`,
    [userId],
  );
}

export function deletePublishedRecipe(db, externalId) {
  return db.queryRow('DELETE FROM recipes WHERE external_id = $1 RETURNING id', [externalId]);
}

export function deletePersonalRecipe(db, { id, userId }) {
  return db.queryRow('DELETE FROM recipes WHERE id = $1 AND owner_id = $2 RETURNING id', [
    id,
    userId,
  ]);
}
