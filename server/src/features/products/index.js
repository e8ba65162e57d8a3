export const productsFeature = { routes: [] };
