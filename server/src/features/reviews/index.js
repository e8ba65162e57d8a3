export const reviewsFeature = { routes: [] };
