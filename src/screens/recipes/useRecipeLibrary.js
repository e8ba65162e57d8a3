import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../utils/session/slice';
import { useGetRecipeLibraryQuery } from './api';
import { selectOfflineLibrary } from './offlineLibrarySlice';

const MAX_AGE_SECONDS = 60;

/** Returns `{ cookbooks, recipes, query }`. The arrays are undefined for a guest or without data. */
export function useRecipeLibrary() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const offlineLibrary = useSelector(selectOfflineLibrary);
  const query = useGetRecipeLibraryQuery(undefined, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  });
  return { ...(query.currentData ?? offlineLibrary), query };
}

export function getCookbookRecipes(cookbook, recipes) {
  return cookbook.recipeIds.flatMap((recipeId) => recipes.find(({ id }) => id === recipeId) ?? []);
}
