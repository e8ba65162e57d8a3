export const PASTA_RECIPE = {
  id: 'recipe-1',
  source: 'external',
  title: 'Tomato pasta',
  servings: 4,
  ingredients: [
    { name: 'spaghetti', qty: 350, maxQty: null, unit: 'g' },
    { name: 'tomatoes', qty: 400, maxQty: null, unit: 'g' },
  ],
  steps: ['Boil the pasta.', 'Add the tomatoes.'],
  tips: null,
  photoUrl: null,
  tags: ['vegetarian'],
};

export const PERSONAL_RECIPE = {
  ...PASTA_RECIPE,
  id: 'recipe-2',
  source: 'user',
  title: 'My pasta',
};

export const COOKBOOK = { id: 'cookbook-1', name: 'Suppers', recipeIds: [PASTA_RECIPE.id] };

export const RECIPE_ROUTES = {
  'GET /recipes': { items: [PASTA_RECIPE] },
  'GET /recipes/recipe-1': PASTA_RECIPE,
  'GET /me/recipe-library': { cookbooks: [COOKBOOK], recipes: [PERSONAL_RECIPE, PASTA_RECIPE] },
};
