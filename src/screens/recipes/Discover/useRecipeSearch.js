import { useMemo, useState } from 'react';
import { getPagedItems } from '../../../utils/http/api';
import { useCachedQuery } from '../../../utils/http/useCachedQuery';
import { recipesApi } from '../api';

/** Returns `{ recipes, query }`. While new `criteria` load, `recipes` are the previous results. */
export function useRecipeSearch(criteria) {
  const query = useCachedQuery(recipesApi.endpoints.searchRecipes, criteria);
  const recipes = useMemo(() => getPagedItems(query.data), [query.data]);
  const [previousRecipes, setPreviousRecipes] = useState(recipes);
  if (recipes && recipes !== previousRecipes) setPreviousRecipes(recipes);

  const showsPrevious = !recipes && !query.error && previousRecipes?.length > 0;
  return { recipes: showsPrevious ? previousRecipes : recipes, query };
}
