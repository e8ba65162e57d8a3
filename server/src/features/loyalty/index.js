export const loyaltyFeature = { routes: [] };
