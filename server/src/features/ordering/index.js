export const orderingFeature = { routes: [] };
