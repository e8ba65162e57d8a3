export const storeReview = {};
