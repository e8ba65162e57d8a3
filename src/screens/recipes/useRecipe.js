import { useCachedQuery } from '../../utils/http/useCachedQuery';
import { recipesApi } from './api';
import { useRecipeLibrary } from './useRecipeLibrary';

/** Returns `{ recipe, query }`, from the library if it holds `recipeId`. */
export function useRecipe(recipeId) {
  const library = useRecipeLibrary();
  const libraryRecipe = library.recipes?.find(({ id }) => id === recipeId);
  const query = useCachedQuery(recipesApi.endpoints.getRecipe, recipeId, {
    skip: !recipeId || Boolean(libraryRecipe),
  });
  return libraryRecipe
    ? { recipe: libraryRecipe, query: library.query }
    : { recipe: query.data, query };
}
