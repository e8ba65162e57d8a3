import { availableIngredientsSlice } from './availableIngredientsSlice';
import { CookbookDetail } from './CookbookDetail';
import { interruptedDraftSlice } from './interruptedDraftSlice';
import { LibraryEffects } from './LibraryEffects';
import { offlineLibrarySlice } from './offlineLibrarySlice';
import { RecipeDetail } from './RecipeDetail';
import { RecipeEditor } from './RecipeEditor';
import { Recipes } from './Recipes';
import { SIGN_IN_PROMPTS } from './signInPrompts';
import { TastePreferences } from './TastePreferences';

export const recipesFeature = {
  tab: { name: 'Recipes', path: 'recipes', icon: 'restaurant', component: Recipes },
  routes: [
    { name: 'RecipeDetail', path: 'recipes/:recipeId', component: RecipeDetail },
    {
      name: 'RecipeEditor',
      path: 'recipe-editor',
      component: RecipeEditor,
      signInPrompt: SIGN_IN_PROMPTS.recipes,
    },
    {
      name: 'CookbookDetail',
      path: 'cookbooks/:cookbookId',
      component: CookbookDetail,
      signInPrompt: SIGN_IN_PROMPTS.cookbooks,
    },
    {
      name: 'TastePreferences',
      path: 'taste-preferences',
      component: TastePreferences,
      signInPrompt: SIGN_IN_PROMPTS.tastePreferences,
    },
  ],
  persistedSlices: [
    { slice: availableIngredientsSlice },
    { slice: interruptedDraftSlice },
    { slice: offlineLibrarySlice },
  ],
  Effects: LibraryEffects,
};
