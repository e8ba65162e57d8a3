import { QueryGrid } from '../../../components';
import { RecipeCard } from './RecipeCard';

/** A QueryGrid of recipe cards. With `onRemove`, each card has a button that passes its recipe. */
export function RecipeGrid({ recipes, onRemove, ...props }) {
  return (
    <QueryGrid
      items={recipes}
      renderItem={({ item }) => <RecipeCard recipe={item} onRemove={onRemove} />}
      {...props}
    />
  );
}
