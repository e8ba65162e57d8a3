import { api, CURSOR_PAGING } from '../../utils/http/api';
import { BROWSING_CACHE } from '../../utils/http/offlineCache';

const PHOTO_UPLOAD_TIMEOUT_MS = 60_000;

const omitById = (records, id) => records.filter((record) => record.id !== id);

function storeRecipe(library, recipe) {
  library.recipes = [recipe, ...omitById(library.recipes, recipe.id)];
}

function storeCookbook(library, cookbook) {
  const index = library.cookbooks.findIndex(({ id }) => id === cookbook.id);
  if (index >= 0) library.cookbooks[index] = cookbook;
  else library.cookbooks.push(cookbook);
}

/**
 * Defines a mutation whose result shows at once through `updateLibrary(draft, result, argument)`.
 * The library is then fetched again, which also updates its offline copy.
 */
function defineLibraryMutation({ query, updateLibrary }) {
  return {
    query,
    invalidatesTags: (result, error) => (error?.isRetryable ? [] : ['RecipeLibrary']),
    async onQueryStarted(argument, { dispatch, queryFulfilled }) {
      // The caller of the hook displays a failure.
      const result = await queryFulfilled.catch(() => null);
      if (!result) return;
      dispatch(
        api.util.updateQueryData('getRecipeLibrary', undefined, (library) =>
          updateLibrary(library, result.data, argument),
        ),
      );
    },
  };
}

export const recipesApi = api.enhanceEndpoints({ addTagTypes: ['RecipeLibrary'] }).injectEndpoints({
  endpoints: (build) => ({
    searchRecipes: build.infiniteQuery({
      query: ({ queryArg, pageParam }) => ({
        url: '/recipes',
        params: { ...queryArg, cursor: pageParam },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      extraOptions: BROWSING_CACHE,
    }),
    getRecipe: build.query({
      query: (recipeId) => ({ url: `/recipes/${encodeURIComponent(recipeId)}` }),
      extraOptions: BROWSING_CACHE,
    }),
    getRecipeLibrary: build.query({
      query: () => ({ url: '/me/recipe-library' }),
      providesTags: ['RecipeLibrary'],
    }),
    saveRecipe: build.mutation(
      defineLibraryMutation({
        query: ({ id, ...data }) => ({ method: 'PUT', url: `/recipes/${id}`, data }),
        updateLibrary: storeRecipe,
      }),
    ),
    uploadRecipePhoto: build.mutation(
      defineLibraryMutation({
        query: ({ recipeId, bytes }) => ({
          method: 'PUT',
          url: `/recipes/${recipeId}/photo`,
          data: bytes,
          headers: { 'Content-Type': 'application/octet-stream' },
          timeout: PHOTO_UPLOAD_TIMEOUT_MS,
        }),
        updateLibrary: storeRecipe,
      }),
    ),
    deleteRecipePhoto: build.mutation(
      defineLibraryMutation({
        query: (recipeId) => ({ method: 'DELETE', url: `/recipes/${recipeId}/photo` }),
        updateLibrary: storeRecipe,
      }),
    ),
    deleteRecipe: build.mutation(
      defineLibraryMutation({
        query: (recipeId) => ({ method: 'DELETE', url: `/recipes/${recipeId}` }),
        updateLibrary(library, result, recipeId) {
          library.recipes = omitById(library.recipes, recipeId);
          for (const cookbook of library.cookbooks) {
            cookbook.recipeIds = cookbook.recipeIds.filter((id) => id !== recipeId);
          }
        },
      }),
    ),
    createCookbook: build.mutation(
      defineLibraryMutation({
        query: (data) => ({ method: 'POST', url: '/cookbooks', data }),
        updateLibrary: storeCookbook,
      }),
    ),
    renameCookbook: build.mutation(
      defineLibraryMutation({
        query: ({ id, name }) => ({ method: 'PATCH', url: `/cookbooks/${id}`, data: { name } }),
        updateLibrary: storeCookbook,
      }),
    ),
    setRecipeSaved: build.mutation(
      defineLibraryMutation({
        query: ({ cookbookId, recipeId, isSaved }) => ({
          method: isSaved ? 'PUT' : 'DELETE',
          url: `/cookbooks/${cookbookId}/recipes/${recipeId}`,
          data: {},
        }),
        updateLibrary: storeCookbook,
      }),
    ),
    deleteCookbook: build.mutation(
      defineLibraryMutation({
        query: (cookbookId) => ({ method: 'DELETE', url: `/cookbooks/${cookbookId}` }),
        updateLibrary(library, result, cookbookId) {
          library.cookbooks = omitById(library.cookbooks, cookbookId);
        },
      }),
    ),
  }),
});

export const {
  useCreateCookbookMutation,
  useDeleteCookbookMutation,
  useDeleteRecipeMutation,
  useDeleteRecipePhotoMutation,
  useGetRecipeLibraryQuery,
  useRenameCookbookMutation,
  useSaveRecipeMutation,
  useSetRecipeSavedMutation,
  useUploadRecipePhotoMutation,
} = recipesApi;
