import {
  createIngredientMatcher,
  createProductFinder,
  formatIngredientAmount,
  getShoppingName,
  scaleIngredient,
} from '@bilberry/domain';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { formatNumber } from '../../../utils/formatting';
import { useStorePromotions } from '../../flyers/useStorePromotions';
import { useFavouriteStore } from '../../stores/useFavouriteStore';
import { selectAvailableIngredients } from '../availableIngredientsSlice';

/**
 * Returns `{ name, amount, isAvailable, promotion }` for each ingredient, scaled to `servings`.
 * `promotion` is today's offer on a missing ingredient at the favourite store, if any.
 */
export function useIngredientRows(recipe, servings) {
  const availableIngredients = useSelector(selectAvailableIngredients);
  const { promotions } = useStorePromotions(useFavouriteStore().favouriteStoreId);

  const matches = useMemo(() => {
    const isAvailable = createIngredientMatcher(availableIngredients);
    const findPromotions = createProductFinder(
      promotions,
      ({ productName, label }) => productName ?? label,
    );
    return recipe.ingredients.map(({ name }) =>
      isAvailable(name)
        ? { isAvailable: true }
        : { isAvailable: false, promotion: findPromotions(getShoppingName(name))[0] },
    );
  }, [availableIngredients, promotions, recipe.ingredients]);

  return recipe.ingredients.map((ingredient, index) => {
    const scaledIngredient = scaleIngredient(ingredient, servings / recipe.servings);
    const amount = formatIngredientAmount(scaledIngredient, formatNumber);
    return { name: scaledIngredient.name, amount, ...matches[index] };
  });
}
