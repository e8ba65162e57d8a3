import { excludeIngredients } from '@bilberry/domain';
import { createSlice } from '@reduxjs/toolkit';
import { isSessionEnd } from '../../utils/session/slice';

/** The names under "What I have". */
export const availableIngredientsSlice = createSlice({
  name: 'availableIngredients',
  initialState: [],
  reducers: {
    ingredientAdded(names, { payload: newName }) {
      names.push(...excludeIngredients([newName], names));
    },
    ingredientRemoved: (names, { payload: oldName }) => names.filter((name) => name !== oldName),
    ingredientsCleared: () => [],
  },
  extraReducers: (builder) => builder.addMatcher(isSessionEnd, () => []),
  selectors: { selectAvailableIngredients: (names) => names },
});

export const { ingredientAdded, ingredientRemoved, ingredientsCleared } =
  availableIngredientsSlice.actions;
export const { selectAvailableIngredients } = availableIngredientsSlice.selectors;
