export const promotionsFeature = { routes: [] };
