import { randomBytes } from 'node:crypto';
import { ApiError } from '../../errors/ApiError.js';
import { encodeImage } from '../images/encoding.js';
import { deletePhoto, upsertPhoto } from './photoQueries.js';
import { findVisibleRecipe, lockVisibleRecipe } from './queries.js';
import { describeRecipe } from './service.js';

function assertOwnership(recipe, { id, userId }) {
  if (recipe?.ownerId !== userId) throw new ApiError('RECIPE_NOT_FOUND', { id });
}

/** Replaces the photo of the recipe `id` with the image in `bytes` and returns the recipe. */
export async function setRecipePhoto({ db, config }, { id, userId, bytes }) {
  // Checked before encoding, which is slow, and again under the lock.
  assertOwnership(await findVisibleRecipe(db, { id, userId }), { id, userId });
  const photo = {
    ...(await encodeImage(bytes)),
    id: randomBytes(16).toString('hex'),
    recipeId: id,
  };

  return db.runTransaction(async (transaction) => {
    const recipe = await lockVisibleRecipe(transaction, { id, userId });
    assertOwnership(recipe, { id, userId });
    await upsertPhoto(transaction, photo);
    return describeRecipe(config, { ...recipe, photoId: photo.id });
  });
}

/** Removes the photo of the recipe `id`, if it has one, and returns the recipe. */
export async function removeRecipePhoto({ db, config }, { id, userId }) {
  const recipe = await findVisibleRecipe(db, { id, userId });
  assertOwnership(recipe, { id, userId });
  await deletePhoto(db, id);
  return describeRecipe(config, { ...recipe, photoId: null });
}
