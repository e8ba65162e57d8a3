export const loyaltyFeature = {};
