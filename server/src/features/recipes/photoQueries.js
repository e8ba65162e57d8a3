export async function upsertPhoto(db, { recipeId, id, fullBytes, mediumBytes, thumbnailBytes }) {
  await db.query(
    `INSERT INTO recipe_photos (recipe_id, id, full_bytes, medium_bytes, thumbnail_bytes)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (recipe_id) DO UPDATE
       SET id = $2, full_bytes = $3, medium_bytes = $4, thumbnail_bytes = $5`,
    [recipeId, id, fullBytes, mediumBytes, thumbnailBytes],
  );
}

export function findPhotoBytes(db, { id, size, userId }) {
  return db.queryRow(
    `SELECT CASE $2 WHEN 'thumbnail' THEN thumbnail_bytes WHEN 'medium' THEN medium_bytes
              ELSE full_bytes END AS bytes
     FROM recipe_photos JOIN recipes ON recipes.id = recipe_id
     WHERE recipe_photos.id = $1 AND owner_id = $3`,
    [id, size, userId],
  );
}

export function listPhotosByUser(db, userId) {
  return db.query(
    `SELECT recipe_id, medium_bytes FROM recipe_photos JOIN recipes ON recipes.id = recipe_id
     WHERE owner_id = $1`,
    [userId],
  );
}

export async function deletePhoto(db, recipeId) {
  await db.query('DELETE FROM recipe_photos WHERE recipe_id = $1', [recipeId]);
}
