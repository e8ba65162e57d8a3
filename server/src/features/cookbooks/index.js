export const cookbooksFeature = { routes: [] };
