export const orderingFeature = {};
