export const recipesFeature = { routes: [] };
