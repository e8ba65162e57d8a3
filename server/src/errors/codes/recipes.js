export const RECIPE_ERRORS = {};
