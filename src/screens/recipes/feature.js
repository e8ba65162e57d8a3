export const recipesFeature = {};
