import { signedOut } from '../../utils/session/slice';
import { offlineLibrarySlice } from './offlineLibrarySlice';
import { PASTA_RECIPE } from './testing';

function storeLibrary(recipes) {
  return offlineLibrarySlice.reducer(undefined, {
    type: 'api/executeQuery/fulfilled',
    payload: { cookbooks: [], recipes },
    meta: { requestStatus: 'fulfilled', arg: { endpointName: 'getRecipeLibrary' } },
  });
}

test('keeps the most recent recipes that fit in storage', () => {
  const recipes = ['a', 'b', 'c'].map((id) => ({ id, tips: 'x'.repeat(250_000) }));

  const { library } = storeLibrary(recipes);

  expect(library.recipes.map((recipe) => recipe.id)).toEqual(['a', 'b']);
});

test('erases the library at sign-out', () => {
  expect(offlineLibrarySlice.reducer(storeLibrary([PASTA_RECIPE]), signedOut())).toEqual({});
});
