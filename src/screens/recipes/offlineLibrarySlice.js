import { createSlice } from '@reduxjs/toolkit';
import { isSessionEnd } from '../../utils/session/slice';
import { recipesApi } from './api';

// Android's AsyncStorage holds 6 MB in total and reads at most 2 MB per key.
const MAX_RECIPES_JSON_LENGTH = 600_000;

/** Returns the leading `recipes`, which are the most recent, that fit in storage. */
function limitRecipes(recipes) {
  let totalLength = 0;
  return recipes.filter((recipe) => {
    totalLength += JSON.stringify(recipe).length;
    return totalLength <= MAX_RECIPES_JSON_LENGTH;
  });
}

/** The phone's copy of the cookbooks and of the personal and saved recipes. */
export const offlineLibrarySlice = createSlice({
  name: 'offlineRecipeLibrary',
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(recipesApi.endpoints.getRecipeLibrary.matchFulfilled, (state, { payload }) => ({
        library: { cookbooks: payload.cookbooks, recipes: limitRecipes(payload.recipes) },
      }))
      .addMatcher(isSessionEnd, () => ({})),
  selectors: { selectOfflineLibrary: (state) => state.library },
});

export const { selectOfflineLibrary } = offlineLibrarySlice.selectors;
