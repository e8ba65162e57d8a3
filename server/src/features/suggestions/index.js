export const suggestionsFeature = { routes: [] };
