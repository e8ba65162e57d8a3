export const RECIPE_LIMITS = {
  titleLength: 80,
  servings: 99,
  ingredientCount: 40,
  ingredientNameLength: 300,
  unitLength: 30,
  minQuantity: 0.001,
  maxQuantity: 100_000,
  stepCount: 30,
  stepLength: 2000,
  tipsLength: 4000,
  recipesPerUser: 200,
  availableIngredientCount: 30,
  availableIngredientLength: 40,
};

export const COOKBOOK_LIMITS = { nameLength: 60, cookbooksPerUser: 50, entriesPerUser: 500 };
