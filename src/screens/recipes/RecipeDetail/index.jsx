import { QueryFallback, Screen } from '../../../components';
import { useRecipe } from '../useRecipe';
import { RecipeScreen } from './RecipeScreen';

export function RecipeDetail({ route }) {
  const { recipe, query } = useRecipe(route.params.recipeId);
  if (recipe)
    return <RecipeScreen key={`${recipe.id}:${recipe.servings}`} recipe={recipe} query={query} />;
  return (
    <Screen title="Recipe" requests={[query]}>
      <QueryFallback query={query} />
    </Screen>
  );
}
