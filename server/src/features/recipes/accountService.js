import { omit } from 'es-toolkit/object';
import { listPhotosByUser } from './photoQueries.js';
import { listLibraryRecipes } from './queries.js';

/** Returns the personal recipes of `userId`. Each `photo` is a data URL, since links need a session. */
export async function exportRecipesData(db, userId) {
  const recipes = await listLibraryRecipes(db, userId);
  const photos = await listPhotosByUser(db, userId);
  const dataUrlsByRecipeId = new Map(
    photos.map(({ recipeId, mediumBytes }) => [
      recipeId,
      `data:image/webp;base64,${mediumBytes.toString('base64')}`,
    ]),
  );
  return {
    recipes: recipes
      .filter((recipe) => recipe.ownerId === userId)
      .map((recipe) => ({
        ...omit(recipe, ['externalId', 'photoId', 'photoUrl']),
        photo: dataUrlsByRecipeId.get(recipe.id) ?? null,
      })),
  };
}
