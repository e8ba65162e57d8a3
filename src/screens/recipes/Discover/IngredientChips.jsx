import { RECIPE_LIMITS } from '@bilberry/domain';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../components';
import {
  ingredientAdded,
  ingredientRemoved,
  selectAvailableIngredients,
} from '../availableIngredientsSlice';

export function AvailableChips() {
  const dispatch = useDispatch();
  return useSelector(selectAvailableIngredients).map((name) => (
    <Chip key={name} label={name} isRemovable onPress={() => dispatch(ingredientRemoved(name))} />
  ));
}

export function SuggestionChips({ names, onAdded }) {
  const dispatch = useDispatch();
  const availableCount = useSelector(selectAvailableIngredients).length;

  function addIngredient(name) {
    dispatch(ingredientAdded(name));
    onAdded?.();
  }

  return names.map((name) => (
    <Chip
      key={name}
      icon="add"
      label={name}
      aria-label={`Add ${name}`}
      disabled={availableCount >= RECIPE_LIMITS.availableIngredientCount}
      onPress={() => addIngredient(name)}
    />
  ));
}
