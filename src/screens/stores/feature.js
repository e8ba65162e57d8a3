export const storesFeature = {};
