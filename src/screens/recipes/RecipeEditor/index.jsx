import { useState } from 'react';
import { QueryFallback, Screen } from '../../../components';
import { useRecipe } from '../useRecipe';
import { RecipeForm } from './RecipeForm';

/** Edits the personal recipe `recipeId`, or writes a new one without that parameter. */
export function RecipeEditor({ route }) {
  const recipeId = route.params?.recipeId;
  const { recipe, query } = useRecipe(recipeId);

  // The draft must survive the recipe changing or disappearing on the server.
  const [initialRecipe, setInitialRecipe] = useState(recipe);
  if (recipe && !initialRecipe) setInitialRecipe(recipe);

  if (!recipeId || initialRecipe) return <RecipeForm recipe={initialRecipe} />;
  return (
    <Screen title="Edit recipe" requests={[query]}>
      <QueryFallback query={query} />
    </Screen>
  );
}
