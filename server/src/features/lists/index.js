export const listsFeature = { routes: [] };
