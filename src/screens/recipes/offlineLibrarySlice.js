import { createSlice } from '@reduxjs/toolkit';
import { limitByJsonLength, MAX_STORED_LENGTHS } from '../../utils/persistence';
import { isSessionEnd } from '../../utils/session/slice';
import { recipesApi } from './api';

function storeLibrary(state, { payload: { cookbooks, recipes } }) {
  const recentRecipes = limitByJsonLength(recipes, MAX_STORED_LENGTHS.offlineRecipeLibrary);
  return { library: { cookbooks, recipes: recentRecipes } };
}

/** The phone's copy of the cookbooks and of the most recent personal and saved recipes. */
export const offlineLibrarySlice = createSlice({
  name: 'offlineRecipeLibrary',
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(recipesApi.endpoints.getRecipeLibrary.matchFulfilled, storeLibrary)
      .addMatcher(isSessionEnd, () => ({})),
  selectors: { selectOfflineLibrary: (state) => state.library },
});

export const { selectOfflineLibrary } = offlineLibrarySlice.selectors;
